export interface ProParamList {
  Paywall: undefined;
  Subscription: undefined;
  Terms: undefined;
  Trends: undefined;
  Experiments: undefined;
}

export const proRoutes = null;
