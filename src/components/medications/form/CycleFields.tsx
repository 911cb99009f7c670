import type React from 'react';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FieldPair, FormTextField, SegmentedControl } from '@/components/common';
import type { DosingValues } from '@/domain/medications/forms/dosingForm';
import { getCycleReferenceDate } from '@/domain/medications/forms/dosingValues';

const PRESETS = [
  { label: '21/7', activeDays: '21', pauseDays: '7' },
  { label: '24/4', activeDays: '24', pauseDays: '4' },
  { label: '14/14', activeDays: '14', pauseDays: '14' },
];
const CUSTOM = 'Custom';
const OPTIONS = [
  ...PRESETS.map(({ label, activeDays, pauseDays }) => ({
    value: label,
    label,
    accessibilityLabel: `${activeDays} days on, ${pauseDays} off`,
  })),
  { value: CUSTOM, label: CUSTOM },
];

export const CycleFields: React.FC = () => {
  const { control, setValue } = useFormContext<DosingValues>();
  const [activeDays, pauseDays, openedDate, startDate, endDate] = useWatch({
    control,
    name: ['activeDays', 'pauseDays', 'openedDate', 'startDate', 'endDate'],
  });
  const [selectedLabel, setSelectedLabel] = useState(
    PRESETS.find(preset => preset.activeDays === activeDays && preset.pauseDays === pauseDays)
      ?.label ?? CUSTOM
  );
  const refersToToday = getCycleReferenceDate({ openedDate, startDate, endDate }) === openedDate;

  const handleSelect = (label: string) => {
    setSelectedLabel(label);
    const preset = PRESETS.find(other => other.label === label);
    if (!preset) return;
    setValue('activeDays', preset.activeDays, { shouldDirty: true });
    setValue('pauseDays', preset.pauseDays, { shouldDirty: true });
  };

  return (
    <>
      <SegmentedControl
        label="Days on and off"
        options={OPTIONS}
        value={selectedLabel}
        onChange={handleSelect}
      />
      {selectedLabel === CUSTOM && (
        <FieldPair>
          <FormTextField
            control={control}
            name="activeDays"
            label="Days on"
            keyboardType="number-pad"
          />
          <FormTextField
            control={control}
            name="pauseDays"
            label="Days off"
            keyboardType="number-pad"
          />
        </FieldPair>
      )}
      <FormTextField
        control={control}
        name="cycleDay"
        label={refersToToday ? 'Today I’m on day' : 'On the start date I’m on day'}
        placeholder="Optional"
        hint="For when you are part-way through a pack. Day 1 is the first day on."
        keyboardType="number-pad"
      />
    </>
  );
};
