import Ionicons from '@expo/vector-icons/Ionicons';

import dmSansBold from '../../assets/fonts/DMSans-Bold.ttf';
import dmSansMedium from '../../assets/fonts/DMSans-Medium.ttf';
import dmSansRegular from '../../assets/fonts/DMSans-Regular.ttf';
import ralewayBold from '../../assets/fonts/Raleway-Bold.ttf';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [FONT_FAMILIES.title]: ralewayBold,
  [FONT_FAMILIES.regular]: dmSansRegular,
  [FONT_FAMILIES.medium]: dmSansMedium,
  [FONT_FAMILIES.bold]: dmSansBold,
};
