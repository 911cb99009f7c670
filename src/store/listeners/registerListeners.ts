import type { StartListening } from '../types';

import { registerFileListeners } from './fileListeners';
import { registerHealthListeners } from './healthListeners';
import { registerProListeners } from './proListeners';
import { registerReminderListeners } from './reminderListeners';

export function registerListeners(startListening: StartListening): void {
  registerReminderListeners(startListening);
  registerProListeners(startListening);
  registerHealthListeners(startListening);
  registerFileListeners(startListening);
}
