import type { StartListening } from '../types';

export const registerProListeners: (startListening: StartListening) => void = () => undefined;
