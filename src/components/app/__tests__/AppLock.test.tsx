import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  enterText,
  openTab,
  pressButton,
  pressSwitch,
  runAndSettle,
} from '@tests/support/interactions';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';

const LOCK_TITLE = 'Perennial is locked';

async function toggleAppLock(): Promise<void> {
  await openTab('More');
  await pressButton('Privacy');
  await pressSwitch('App lock');
}

/** Returns the app on Today with the lock on, where every further prompt fails. */
async function renderProtectedApp(): Promise<RenderedApp> {
  const app = await renderApp();
  await toggleAppLock();
  await pressButton('Back');
  await openTab('Today');
  app.services.security.isOwnerPresent = false;
  return app;
}

async function openFilePicker(app: RenderedApp): Promise<void> {
  jest.spyOn(app.services.files, 'pickFile').mockReturnValue(new Promise(() => undefined));
  await runAndSettle(
    () => void app.store.dispatch((_dispatch, _getState, { files }) => files.pickFile())
  );
}

describe('the app lock', () => {
  it('is off by default', async () => {
    const app = await renderApp();

    await app.reopenApp();

    expect(app.services.security.promptCount).toBe(0);
  });

  it('cannot be turned on without a device lock', async () => {
    const app = await renderApp();
    app.services.security.isDeviceLockSet = false;

    await toggleAppLock();

    expect(screen.getByText('Set a screen lock in your phone’s settings first.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  it('hides the app in the switcher', async () => {
    const app = await renderProtectedApp();

    expect(app.services.security.isSwitcherProtected).toBe(true);
  });

  it.each(['reopenApp', 'restartApp'] as const)('hides the screens after %s', async action => {
    const app = await renderProtectedApp();

    await app[action]();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('How is your mood today?')).toBeNull();
  });

  it('keeps a form with unsaved edits', async () => {
    const app = await renderProtectedApp();
    await pressButton('Full check-in');
    await enterText('Note', 'Half a thought');
    await app.reopenApp();

    app.services.security.isOwnerPresent = true;
    await pressButton('Unlock');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  it('covers an open sheet', async () => {
    const app = await renderProtectedApp();
    await pressButton('Full check-in');
    await pressButton('More symptoms');

    await app.reopenApp();

    expect(
      within(screen.UNSAFE_getByType(Modal)).getByText(LOCK_TITLE, { includeHiddenElements: true })
    ).toBeTruthy();
  });

  it('hides the screens while the app is inactive', async () => {
    const app = await renderProtectedApp();

    await runAndSettle(() => app.services.appLifecycle.setStatus('inactive'));

    expect(screen.queryByText('How is your mood today?')).toBeNull();
  });

  it('does not prompt after the app was only inactive', async () => {
    const app = await renderProtectedApp();
    await runAndSettle(() => app.services.appLifecycle.setStatus('inactive'));
    await runAndSettle(() => app.services.appLifecycle.setStatus('active'));

    expect(screen.getByText('How is your mood today?')).toBeOnTheScreen();
  });

  it('does not lock for the file picker', async () => {
    const app = await renderProtectedApp();
    await openFilePicker(app);

    await app.reopenApp('2027-01-08T09:04');

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it('locks after five minutes in a picker', async () => {
    const app = await renderProtectedApp();
    await openFilePicker(app);

    await app.reopenApp('2027-01-08T09:05');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('unlocks with a notice once the phone has no lock', async () => {
    const app = await renderProtectedApp();
    app.services.security.isDeviceLockSet = false;

    await app.reopenApp();

    expect(screen.getByText('How is your mood today?')).toBeOnTheScreen();
    expect(app.services.dialogs.getOpenDialog()?.title).toBe('App lock is off');
  });

  it('ignores a confirmation that is answered while it is locked', async () => {
    const app = await renderProtectedApp();
    await pressButton('Full check-in');
    await enterText('Note', 'Half a thought');
    await pressButton('Back');
    await app.reopenApp('2027-01-08T10:00');

    await app.answerDialog('Discard');
    app.services.security.isOwnerPresent = true;
    await pressButton('Unlock');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });
});
