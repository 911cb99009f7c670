import { captureScreen } from '../support/captureScreen';
import { test } from '../support/preview';

test('an empty timeline and its forms', async ({ preview }) => {
  await preview.openApp({ scenario: 'empty' });
  await preview.openTab('Timeline');
  await captureScreen(preview, 'timeline-empty');
  await preview.pressButton('Add an entry');
  await captureScreen(preview, 'timeline-add');
  await preview.pressButton(/^Note,/);
  await preview.pressRadio('Month and year');
  await preview.enterText('Year', '94');
  await preview.pressButton('Save');
  await captureScreen(preview, 'note-error');
  await preview.pressButton('Back');
  await preview.answerDialog('Discard');
  await preview.pressRadio('Life');
  await captureScreen(preview, 'life-empty');
  await preview.pressButton('Add a life stage');
  await preview.pressButton('Save');
  await captureScreen(preview, 'life-stage-error');
});

test('the list, search and an entry', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt' });
  await preview.openTab('Timeline');
  await captureScreen(preview, 'timeline-list');
  await preview.pressButton('Tags');
  await captureScreen(preview, 'timeline-tags');
  await preview.pressButton('Done');
  await preview.pressButton('Search');
  await preview.enterText('Search your timeline', 'migraine');
  await preview.getText('No entries match').waitFor();
  await captureScreen(preview, 'timeline-no-matches');
  await preview.enterText('Search your timeline', 'again');
  await preview.getText('Woke at 3 again').waitFor();
  await captureScreen(preview, 'timeline-search');
  await preview.pressButton(/^Woke at 3 again/);
  await captureScreen(preview, 'entry-detail');
  await preview.pressButton('Edit');
  await captureScreen(preview, 'note-edit');
});

test('the Life view', async ({ preview }) => {
  await preview.openApp({ scenario: 'hrt' });
  await preview.openTab('Timeline');
  await preview.pressRadio('Life');
  await captureScreen(preview, 'life-full');
  await preview.pressButton(/^Laparoscopy/);
  await captureScreen(preview, 'timeline-anchored');
});
