import { CommonActions } from '@react-navigation/native';

import type { RecordArrays } from '@/domain/records/records';
import { navigationRef } from '@/navigation/navigationRef';
import { TABS } from '@/navigation/tabs';
import { createFakeServices } from '@dev/services.fake';
import {
  buildAppointment,
  buildCheckIn,
  buildDoseLog,
  buildEvent,
  buildExperiment,
  buildMedication,
} from '@tests/support/builders';
import { buildManualSample } from '@tests/support/historyBuilders';
import { openTab, runAndSettle } from '@tests/support/interactions';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';

import type { RouteName } from './screenTable';

const RECORDS: RecordArrays = {
  appointments: [
    buildAppointment({
      id: 'appointment-1',
      questions: ['Is this my dose?'],
      eventIds: ['note-1'],
    }),
  ],
  checkIns: [
    buildCheckIn({ date: '2027-01-07', mood: 3, flow: 'medium' }),
    buildCheckIn({
      id: 'product-check-in-1',
      type: 'product',
      medicationId: 'medication-1',
      benefit: 7,
    }),
  ],
  doseLogs: [buildDoseLog({ id: 'dose-log-1', date: '2027-01-07' })],
  events: [
    buildEvent({
      id: 'note-1',
      localDate: '2027-01-07',
      title: 'Woke at 3',
      tags: ['sleep'],
      flagged: true,
    }),
    buildEvent({
      id: 'life-stage-1',
      lifeStage: 'Perimenopause',
      startsLifeStage: true,
      localDate: '2024-03-01',
      title: 'Perimenopause',
    }),
  ],
  experiments: [buildExperiment({ id: 'experiment-1' })],
  medications: [buildMedication()],
  samples: [buildManualSample({ id: 'sample-1' })],
};

/** Mounts the app for a Pro user with a record of every kind, and opens the route `name`. */
export async function openScreen(name: RouteName, params?: object): Promise<RenderedApp> {
  const services = createFakeServices();
  services.entitlement.setMode('pro');
  const app = await renderApp({ services, records: RECORDS });
  if (TABS.some(tab => tab.name === name)) {
    await openTab(name);
  } else {
    // A second back action would leave More for Today, which tests can detect.
    await openTab('More');
    await runAndSettle(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  }
  return app;
}

export function getRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}
