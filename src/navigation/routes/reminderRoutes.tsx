export interface ReminderParamList {
  ReminderSettings: undefined;
}

export const reminderRoutes = null;
