import type React from 'react';
import { useState } from 'react';

import { BottomSheet, IconButton, ListRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { COLORS } from '@/theme';

interface AddEntryButtonProps {
  /** Called as the life stage form opens, so that the parent can switch to the Life view. */
  onLifeStageAdd: () => void;
}

const ENTRY_OPTIONS = [
  {
    routeName: 'NoteEdit',
    icon: 'document-text-outline',
    title: 'Note',
    subtitle: 'Something from today or years ago',
  },
  {
    routeName: 'LifeStageEdit',
    icon: 'leaf-outline',
    title: 'Life stage',
    subtitle: 'When a stage of your life began',
  },
  {
    routeName: 'MeasurementEdit',
    icon: 'speedometer-outline',
    title: 'Measurement',
    subtitle: 'Weight, blood pressure or a lab result',
  },
] as const;

export const AddEntryButton: React.FC<AddEntryButtonProps> = ({ onLifeStageAdd }) => {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="accent"
        icon="add"
        label="Add an entry"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title="Add to your timeline" onClose={() => setIsSheetOpen(false)}>
          {ENTRY_OPTIONS.map(({ routeName, ...content }) => (
            <ListRow
              key={routeName}
              {...content}
              iconColor={COLORS.rose}
              onPress={() => {
                setIsSheetOpen(false);
                if (routeName === 'LifeStageEdit') onLifeStageAdd();
                navigation.navigate(routeName);
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
};
