import type React from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet, Chip, ChipGroup } from '@/components/common';
import {
  addLocalMonths,
  MAXIMUM_DATE,
  MINIMUM_DATE,
  type LocalDate,
  type MonthKey,
} from '@/domain/time/localDate';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { RADII } from '@/theme';

import { PeriodStepper } from './PeriodStepper';

interface MonthPickerSheetProps {
  selectedMonthKey: MonthKey;
  today: LocalDate;
  onSelect: (monthKey: MonthKey) => void;
  onClose: () => void;
}

function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

function listYearsDescending(lastYear: number): number[] {
  return Array.from(
    { length: lastYear - getYear(MINIMUM_DATE) + 1 },
    (_, index) => lastYear - index
  );
}

export const MonthPickerSheet: React.FC<MonthPickerSheetProps> = ({
  selectedMonthKey,
  today,
  onSelect,
  onClose,
}) => {
  const { formatMonth, formatShortMonth } = useDateFormatter();
  const [year, setYear] = useState(getYear(selectedMonthKey));
  const [isYearListOpen, setIsYearListOpen] = useState(false);
  const monthKeys = Array.from({ length: 12 }, (_, index) => addLocalMonths(`${year}-01`, index));

  const handleYearSelect = (selectedYear: number) => {
    setYear(selectedYear);
    setIsYearListOpen(false);
  };

  if (isYearListOpen) {
    return (
      <BottomSheet title="Choose a year" onClose={onClose}>
        <ChipGroup>
          {listYearsDescending(Math.max(year, getYear(today) + 1)).map(option => (
            <Chip
              key={option}
              role="radio"
              label={String(option)}
              isSelected={option === year}
              onPress={() => handleYearSelect(option)}
              style={styles.option}
            />
          ))}
        </ChipGroup>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title="Choose a month" onClose={onClose}>
      <PeriodStepper
        unit="year"
        title={String(year)}
        hasPrevious={year > getYear(MINIMUM_DATE)}
        hasNext={year < getYear(MAXIMUM_DATE)}
        onStep={offset => setYear(year + offset)}
        onTitlePress={() => setIsYearListOpen(true)}
      />
      <ChipGroup>
        {monthKeys.map(monthKey => (
          <Chip
            key={monthKey}
            role="radio"
            label={formatShortMonth(monthKey)}
            accessibilityLabel={formatMonth(monthKey)}
            isSelected={monthKey === selectedMonthKey}
            onPress={() => onSelect(monthKey)}
            style={styles.option}
          />
        ))}
      </ChipGroup>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0, borderRadius: RADII.md },
});
