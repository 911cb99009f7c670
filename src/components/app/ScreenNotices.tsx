import { useIsFocused } from '@react-navigation/native';
import type React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, TouchBlocker } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useBottomInset } from '@/hooks/useBottomInset';
import { selectHasFailedWrite, selectToast } from '@/store/selectors/sessionSelectors';
import { commitState, saveChanges } from '@/store/thunks/saveThunks';
import { COLORS, COMPACT_MAX_FONT_SCALE, GUTTER, RADII, SPACING } from '@/theme';

export const FAILED_WRITE_MESSAGE =
  'Your latest changes are not saved yet. Check that your phone has free space.';

/** The toast and the failed-write banner of the focused screen. */
export const ScreenNotices: React.FC = () => {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const toast = useAppSelector(selectToast);
  const hasFailedWrite = useAppSelector(selectHasFailedWrite);
  const marginBottom = useBottomInset() + SPACING.sm;
  const undoChanges = toast?.undoChanges;

  if (!isFocused) return null;
  if (hasFailedWrite) {
    return (
      <View style={[styles.notice, styles.failure, { marginBottom }]}>
        <AppText
          variant="caption"
          tone="error"
          role="alert"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {FAILED_WRITE_MESSAGE}
        </AppText>
        <Button variant="text" label="Retry" onPress={() => void dispatch(commitState())} />
      </View>
    );
  }
  if (!toast) return null;
  return (
    <View style={[styles.notice, styles.toast, { marginBottom }]}>
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {toast.message}
      </AppText>
      {undoChanges && (
        <Button
          variant="text"
          label="Undo"
          accessibilityLabel={`Undo: ${toast.message}`}
          onPress={() => void dispatch(saveChanges(undoChanges, { message: 'Undone' }))}
        />
      )}
      {/* The toast can mount at the touch position between the two taps of a double tap. */}
      <TouchBlocker blocksOnMount trigger={toast} />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    marginHorizontal: GUTTER,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: COLORS.cardBorder,
    backgroundColor: COLORS.surface,
  },
  toast: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  failure: { borderColor: COLORS.error },
});
