import ExperimentDetailScreen from '@/screens/more/ExperimentDetailScreen';
import ExperimentSetupScreen from '@/screens/more/ExperimentSetupScreen';
import ExperimentsScreen from '@/screens/more/ExperimentsScreen';
import PaywallScreen from '@/screens/more/PaywallScreen';
import SubscriptionScreen from '@/screens/more/SubscriptionScreen';
import TermsScreen from '@/screens/more/TermsScreen';

import { Stack } from '../Stack';

export const proRoutes = (
  <Stack.Group>
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen name="Terms" component={TermsScreen} />
    <Stack.Screen name="Experiments" component={ExperimentsScreen} />
    <Stack.Screen name="ExperimentSetup" component={ExperimentSetupScreen} />
    <Stack.Screen name="ExperimentDetail" component={ExperimentDetailScreen} />
  </Stack.Group>
);
