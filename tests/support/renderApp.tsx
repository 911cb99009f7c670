import { render, screen } from '@testing-library/react-native';

import { toRecordArrays } from '@/domain/records/records';
import {
  combineDateAndTime,
  REFERENCE_SUNDAY,
  toLocalNoon,
  type LocalDate,
  type LocalTime,
} from '@/domain/time/localDate';
import { startRuntime, type Runtime } from '@/store/startRuntime';
import type { FakeServices } from '@dev/services.fake';

import App from '../../App';

import { pressButton, runAndSettle } from './interactions';
import { openStore, restartProcess, type StoreOptions } from './openStore';

/** Mounts the whole app on whatever `services.storage` holds, readable or not. */
export async function launchApp(
  services: FakeServices,
  runtime = startRuntime(services)
): Promise<Runtime> {
  render(<App {...runtime} />);
  await runAndSettle();
  await screen.findAllByRole('heading');
  await runAndSettle();
  return runtime;
}

/** Mounts the whole app on Today, and returns the controls of the fake phone around it. */
export async function renderApp(options: StoreOptions = {}) {
  const { runtime, services, store } = await openStore(options);
  await launchApp(services, runtime);

  async function pickValue(buttonName: string | RegExp, value: Date): Promise<void> {
    await pressButton(buttonName);
    await runAndSettle(() => services.DatePicker.pickValue(value));
  }

  const app = {
    services,
    store,
    getRecords: (): ReturnType<typeof toRecordArrays> => toRecordArrays(app.store.getState()),
    answerDialog: (label: string) => runAndSettle(() => services.dialogs.pressButton(label)),
    pickDate: (buttonName: string | RegExp, date: LocalDate) =>
      pickValue(buttonName, toLocalNoon(date)),
    pickTime: (buttonName: string | RegExp, time: LocalTime) =>
      pickValue(buttonName, combineDateAndTime(REFERENCE_SUNDAY, time)),
    /** Moves the clock while the app stays open. */
    setNow: (now: string) => runAndSettle(() => services.clock.setNow(now)),
    /** Sends the app to the background and brings it back, at `now` if given. */
    async reopenApp(now?: string) {
      await runAndSettle(() => services.appLifecycle.setStatus('background'));
      await runAndSettle(() => {
        if (now) services.clock.setNow(now);
        services.appLifecycle.setStatus('active');
      });
    },
    /** Discards the UI and the store, and launches again from storage. */
    async restartApp() {
      screen.unmount();
      app.store = await (await launchApp(services, restartProcess(services))).loadStore();
    },
  };
  return app;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
