export const useNotificationNavigation: () => void = () => undefined;
