import type React from 'react';
import { useState } from 'react';

import { AppText, Card, Chip, ChipGroup, FieldError, NameSheet } from '@/components/common';
import { listLifeStageNames } from '@/domain/lifeStages/lifeStages';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectLifeStages } from '@/store/selectors/lifeStageSelectors';
import { resolveName } from '@/utils/text';

interface LifeStagePickerProps {
  value: string;
  onChange: (name: string) => void;
  error: string | undefined;
}

export const LifeStagePicker: React.FC<LifeStagePickerProps> = ({ value, onChange, error }) => {
  const stages = useAppSelector(selectLifeStages);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = listLifeStageNames(stages, value);
  const isPregnancyCurrent = stages[stages.length - 1]?.name === 'Pregnancy';

  return (
    <Card title="Which stage?">
      <ChipGroup>
        {names.map(name => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === value}
            onPress={() => onChange(name)}
          />
        ))}
        <Chip role="button" icon="add" label="Your own" onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      <FieldError message={error} />
      <AppText variant="caption">
        {isPregnancyCurrent
          ? 'Pregnancy lasts until the next stage begins. Choose whichever name feels right for what follows.'
          : 'A stage lasts until the next one begins. You can add the same stage more than once.'}
      </AppText>
      {isSheetOpen && (
        <NameSheet
          title="Your own life stage"
          label="Name"
          onAdd={name => onChange(resolveName(name, names))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
};
