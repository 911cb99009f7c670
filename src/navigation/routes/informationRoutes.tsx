import AboutScreen from '@/screens/more/AboutScreen';
import DisclaimerScreen from '@/screens/more/DisclaimerScreen';
import PrivacyScreen from '@/screens/more/PrivacyScreen';
import UrgentHelpScreen from '@/screens/more/UrgentHelpScreen';

import { Stack } from '../Stack';

export const informationRoutes = (
  <Stack.Group>
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="UrgentHelp" component={UrgentHelpScreen} />
  </Stack.Group>
);
