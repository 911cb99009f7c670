import type React from 'react';
import { useState } from 'react';

import {
  AppText,
  Button,
  Chip,
  ChipGroup,
  DisclaimerCard,
  EmptyState,
  Screen,
} from '@/components/common';
import { SummarySectionCard } from '@/components/summary/SummarySectionCard';
import {
  DEFAULT_DAY_COUNT,
  getRangeBounds,
  getSummaryRange,
  SUMMARY_DAY_COUNTS,
  type RangeChoice,
} from '@/domain/summary/summaryRanges';
import { useAppSelector } from '@/hooks/storeHooks';
import { useAppointment } from '@/hooks/useAppointment';
import { useSummary } from '@/hooks/useSummary';
import type { AppScreenProps } from '@/navigation/types';
import { selectIsPro } from '@/store/selectors/entitlementSelectors';
import { selectAppointments } from '@/store/selectors/recordSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';

const SummaryScreen: React.FC<AppScreenProps<'Summary'>> = ({ navigation, route }) => {
  const appointmentId = route.params?.appointmentId;
  const appointment = useAppointment(appointmentId);
  const appointments = useAppSelector(selectAppointments);
  const today = useAppSelector(selectToday);
  const isPro = useAppSelector(selectIsPro);
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>(DEFAULT_DAY_COUNT);

  const bounds = getRangeBounds(appointments, appointment, today);
  const range = getSummaryRange(rangeChoice, bounds);
  const { appointmentText, rangeText, sections } = useSummary({ range, appointment });
  const hasRecords = sections.some(({ key }) => key !== 'overview');
  const rangeChoices: RangeChoice[] = bounds.previousAppointmentDate
    ? [...SUMMARY_DAY_COUNTS, 'sincePrevious']
    : SUMMARY_DAY_COUNTS;

  const shareButton = isPro ? (
    <Button
      icon="share-outline"
      label="Share report"
      onPress={() => navigation.navigate('ShareReport', { appointmentId, range })}
    />
  ) : (
    <Button
      variant="secondary"
      icon="lock-closed"
      label="Share report with Pro"
      onPress={() => navigation.navigate('Paywall')}
    />
  );

  return (
    <Screen
      title="Health summary"
      subtitle={appointmentText ?? undefined}
      footer={hasRecords && shareButton}
    >
      <ChipGroup>
        {rangeChoices.map(choice => (
          <Chip
            key={choice}
            role="radio"
            label={choice === 'sincePrevious' ? 'Since previous appointment' : `${choice} days`}
            isSelected={choice === rangeChoice}
            onPress={() => setRangeChoice(choice)}
          />
        ))}
      </ChipGroup>
      <AppText variant="label" align="center">{`${rangeText} · self-reported`}</AppText>
      {sections.map(section => (
        <SummarySectionCard key={section.key} section={section} />
      ))}
      {!hasRecords && (
        <EmptyState
          icon="reader-outline"
          title="Nothing recorded in these days"
          hint="Your check-ins, medications and flagged entries are gathered here. Choose a longer range, or start with a check-in."
          action={{
            label: 'Check in',
            onPress: () => navigation.navigate('DailyCheckIn', { date: range.toDate }),
          }}
        />
      )}
      <DisclaimerCard />
    </Screen>
  );
};

export default SummaryScreen;
