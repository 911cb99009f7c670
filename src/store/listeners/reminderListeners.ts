import type { StartListening } from '../types';

export const registerReminderListeners: (startListening: StartListening) => void = () => undefined;
