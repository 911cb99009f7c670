import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { buildLifetimeScenario } from '@dev/scenarios/lifetime';
import { DEFAULT_NOW } from '@dev/services.fake';
import { enterText, pressButton, pressRadio } from '@tests/support/interactions';
import { openTimeline } from '@tests/support/screenOpeners';

const records = buildLifetimeScenario(new Date(DEFAULT_NOW), 40);

describe('a timeline of 40 years', () => {
  it('mounts only the rows near the screen', async () => {
    await openTimeline({ records });

    expect(screen.getAllByText(/^(Daily check-in|Imported signals)$/).length).toBeLessThan(30);
  });

  it('finds a note of 1994 by search', async () => {
    await openTimeline({ records });

    await pressButton('Search');
    await enterText('Search your timeline', 'first child');
    await waitForElementToBeRemoved(() => screen.getByText(/^Looking through/), {
      timeout: 60_000,
    });

    expect(screen.getByLabelText(/^First child, 1994/)).toBeOnTheScreen();
  });

  it('opens a note of 1994 in the list through the Life view', async () => {
    await openTimeline({ records });

    await pressRadio('Life');
    await pressButton(/^First child, 1994/);

    expect(screen.getByText('Born by caesarean, a week early.')).toBeOnTheScreen();
  });
});
