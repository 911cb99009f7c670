import type { StartListening } from '../types';

export const registerHealthListeners: (startListening: StartListening) => void = () => undefined;
