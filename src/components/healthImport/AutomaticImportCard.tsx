import type React from 'react';

import { Badge, Card, SectionHeader, SwitchRow } from '@/components/common';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectIsPro } from '@/store/selectors/entitlementSelectors';
import { selectIsAutomaticImportOn } from '@/store/selectors/healthImportSelectors';
import { selectSettings } from '@/store/selectors/settingsSelectors';
import { updateSettings } from '@/store/thunks/settingsThunks';

import { SignalPicker } from './SignalPicker';

export const AutomaticImportCard: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  const isOn = useAppSelector(selectIsAutomaticImportOn);
  const { autoImportTypes } = useAppSelector(selectSettings);

  const handleToggle = (autoImport: boolean) => {
    if (isPro) {
      void dispatch(updateSettings({ autoImport }));
    } else {
      navigation.navigate('Paywall');
    }
  };

  return (
    <>
      <SectionHeader title="Keep up to date">
        {!isPro && <Badge variant="amber" label="Pro" />}
      </SectionHeader>
      <Card>
        <SwitchRow
          label="Automatic import"
          hint="Runs each time you open Perennial. It never asks for access, so import each signal yourself once first."
          value={isOn}
          onChange={handleToggle}
        />
        {isOn && (
          <SignalPicker
            labelPrefix="Automatic import"
            value={autoImportTypes}
            onChange={types => void dispatch(updateSettings({ autoImportTypes: types }))}
          />
        )}
      </Card>
    </>
  );
};
