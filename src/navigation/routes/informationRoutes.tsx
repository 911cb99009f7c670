import AboutScreen from '@/screens/more/AboutScreen';
import DisclaimerScreen from '@/screens/more/DisclaimerScreen';

import { Stack } from '../Stack';

export interface InformationParamList {
  About: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
  UrgentHelp: undefined;
}

export const informationRoutes = (
  <Stack.Group>
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
  </Stack.Group>
);
