import type React from 'react';
import { useState } from 'react';

import {
  AppText,
  Button,
  DisclaimerCard,
  EmptyState,
  Screen,
  SelectField,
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
import { useRouteAppointment } from '@/hooks/useRouteAppointment';
import { useSummary } from '@/hooks/useSummary';
import type { AppScreenProps } from '@/navigation/types';
import { selectIsPro } from '@/store/selectors/entitlementSelectors';
import { selectAppointments } from '@/store/selectors/recordSelectors';
import { selectToday } from '@/store/selectors/sessionSelectors';

const DAY_COUNT_OPTIONS = SUMMARY_DAY_COUNTS.map(value => ({ value, label: `${value} days` }));
const SINCE_PREVIOUS_OPTION = {
  value: 'sincePrevious',
  label: 'Since previous visit',
} as const;

const SummaryScreen: React.FC<AppScreenProps<'Summary'>> = ({ navigation, route }) => {
  const appointmentId = route.params?.appointmentId;
  const appointment = useRouteAppointment(appointmentId);
  const appointments = useAppSelector(selectAppointments);
  const today = useAppSelector(selectToday);
  const isPro = useAppSelector(selectIsPro);
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>(DEFAULT_DAY_COUNT);

  const bounds = getRangeBounds(appointments, appointment, today);
  const range = getSummaryRange(rangeChoice, bounds);
  const { appointmentText, rangeText, sections } = useSummary({ range, appointment });
  const hasRecords = sections.some(({ key }) => key !== 'overview');
  const rangeOptions = bounds.previousAppointmentDate
    ? [...DAY_COUNT_OPTIONS, SINCE_PREVIOUS_OPTION]
    : DAY_COUNT_OPTIONS;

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
      <SelectField
        label="Range"
        options={rangeOptions}
        value={rangeChoice}
        onChange={setRangeChoice}
      />
      <AppText variant="label" align="center">{`${rangeText} · self-reported`}</AppText>
      {sections.map(section => (
        <SummarySectionCard key={section.key} section={section} />
      ))}
      {!hasRecords && (
        <EmptyState
          icon="reader-outline"
          title="Nothing to summarise yet"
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
