import { subHours } from 'date-fns/subHours';

import { appOpened } from '../actions';
import type { StartListening } from '../types';

/** An Android app that received a shared file may read it after the share sheet has closed. */
const TEMPORARY_FILE_LIFETIME_HOURS = 1;

export function registerFileListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appOpened,
    effect: (_action, { extra: { clock, files } }) => {
      files.removeTemporaryFiles(subHours(clock.getNow(), TEMPORARY_FILE_LIFETIME_HOURS));
    },
  });
}
