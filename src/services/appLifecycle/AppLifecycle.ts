export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getVersion: () => string;
  /** Calls `listener` on each status change, and returns a function that unsubscribes. */
  subscribeToStatus: (listener: (status: AppStatus) => void) => () => void;
  hideSplashScreen: () => void;
  /** Restarts the JavaScript runtime. */
  reloadApp: () => Promise<void>;
}
