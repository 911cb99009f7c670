import { screen } from '@testing-library/react-native';

import { FAILED_WRITE_MESSAGE } from '@/components/app/ScreenNotices';
import { toastShown, writeFailureChanged } from '@/store/slices/sessionSlice';
import { SPACING } from '@/theme';
import { pressButton, runAndSettle } from '@tests/support/interactions';

import { findAncestorStyle } from './hostStyles';
import { openScreen } from './openScreen';

/** The insets of the phone in `setUpPlatform.ts`. */
const TOP_INSET = 47;
const BOTTOM_INSET = 34;

describe('safe areas', () => {
  it('puts the header below the status bar', async () => {
    await openScreen('About');

    const backButton = screen.getByRole('button', { name: 'Back' });
    expect(findAncestorStyle(backButton, 'paddingTop')).toBe(TOP_INSET + SPACING.md);
  });

  it('puts the tabs above the home bar', async () => {
    await openScreen('Today');

    const tab = screen.getByRole('tab', { name: 'Today' });
    expect(findAncestorStyle(tab, 'paddingBottom')).toBe(BOTTOM_INSET);
  });

  it('puts Save above the home bar', async () => {
    await openScreen('NoteEdit');

    expect(findAncestorStyle(screen.getByText('Save'), 'paddingBottom')).toBe(
      BOTTOM_INSET + SPACING.md
    );
  });

  it('pads a sheet for the home bar although it opens from a tab root', async () => {
    await openScreen('Timeline');

    await pressButton('Add an entry');

    const lastOption = screen.getByRole('button', { name: /^Measurement,/ });
    expect(findAncestorStyle(lastOption, 'paddingBottom')).toBe(BOTTOM_INSET + SPACING.lg);
  });

  describe.each([
    { edge: 'the tab bar', name: 'More', text: 'About', inset: 0 },
    { edge: 'a footer', name: 'NoteEdit', text: 'Tags', inset: 0 },
    { edge: 'the home bar', name: 'Disclaimer', text: 'Not medical advice', inset: BOTTOM_INSET },
  ] as const)('above $edge, an inset of $inset', ({ name, text, inset }) => {
    it('applies to the content', async () => {
      await openScreen(name);

      expect(findAncestorStyle(screen.getByText(text), 'paddingBottom')).toBe(inset + SPACING.xl);
    });

    it('applies to the toast', async () => {
      const { store } = await openScreen(name);

      await runAndSettle(() => store.dispatch(toastShown({ message: 'Saved' })));

      expect(findAncestorStyle(screen.getByText('Saved'), 'marginBottom')).toBe(inset + SPACING.sm);
    });

    it('applies to the failed-write banner', async () => {
      const { store } = await openScreen(name);

      await runAndSettle(() => store.dispatch(writeFailureChanged({ hasFailed: true })));

      const message = screen.getByText(FAILED_WRITE_MESSAGE);
      expect(findAncestorStyle(message, 'marginBottom')).toBe(inset + SPACING.sm);
    });
  });
});
