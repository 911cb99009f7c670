import { zodResolver } from '@hookform/resolvers/zod';
import type React from 'react';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  FormExitGuard,
  Screen,
  SegmentedControl,
} from '@/components/common';
import { ReportFields } from '@/components/summary/ReportFields';
import { SummarySectionCard } from '@/components/summary/SummarySectionCard';
import { reportFormSchema, type ReportFormValues } from '@/domain/report/reportForm';
import { useAppDispatch } from '@/hooks/storeHooks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRouteAppointment } from '@/hooks/useRouteAppointment';
import { useSummary } from '@/hooks/useSummary';
import type { AppScreenProps } from '@/navigation/types';
import { shareReport } from '@/store/thunks/reportThunks';

const VIEW_OPTIONS = [
  { value: false, label: 'Choose' },
  { value: true, label: 'Preview' },
];

/** Stays open after sharing, because a cancelled share is indistinguishable from a completed one. */
const ShareReportScreen: React.FC<AppScreenProps<'ShareReport'>> = ({ navigation, route }) => {
  const { appointmentId, range } = route.params;
  const dispatch = useAppDispatch();
  const appointment = useRouteAppointment(appointmentId);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isPreview, setIsPreview] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const { control, handleSubmit, reset } = useForm<ReportFormValues>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { personName: '', excludedSectionKeys: [], excludedMedicationIds: [] },
  });
  const excludedSectionKeys = useWatch({ control, name: 'excludedSectionKeys' });
  const excludedMedicationIds = useWatch({ control, name: 'excludedMedicationIds' });
  const fullSummary = useSummary({ range, appointment });
  const summary = useSummary({ range, appointment, excludedSectionKeys, excludedMedicationIds });

  const scrollToError = () => {
    setIsPreview(false);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  };
  const [handleShare, isSharing] = useAsyncAction(() =>
    handleSubmit(async values => {
      setHasFailed(false);
      const result = await dispatch(shareReport(summary, values.personName));
      if (result === 'presented') reset(values);
      if (result === 'proRequired') navigation.navigate('Paywall');
      if (result === 'failed') {
        setHasFailed(true);
        scrollToError();
      }
    }, scrollToError)()
  );

  return (
    <Screen
      title="Share report"
      subtitle={summary.rangeText}
      scrollViewRef={scrollViewRef}
      footer={
        <Button icon="share-outline" label="Share PDF" isBusy={isSharing} onPress={handleShare} />
      }
    >
      <FormExitGuard control={control} isSaved={false} />
      {hasFailed && (
        <Banner
          variant="error"
          title="The report could not be shared"
          message="Your choices are kept. Check that your phone has free space, then try again."
        />
      )}
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={isPreview}
        onChange={setIsPreview}
      />
      {isPreview ? (
        <>
          {summary.chart && (
            <AppText variant="caption" align="center">
              The PDF also has a day-by-day chart of these records.
            </AppText>
          )}
          {summary.sections.map(section => (
            <SummarySectionCard key={section.key} section={section} />
          ))}
        </>
      ) : (
        <ReportFields control={control} fullSummary={fullSummary} />
      )}
    </Screen>
  );
};

export default ShareReportScreen;
