import type React from 'react';
import { Image, StyleSheet } from 'react-native';

import { Button, Card, CardRows, DisclaimerCard, RowContent, Screen } from '@/components/common';
import { useAppDispatch } from '@/hooks/storeHooks';
import { acceptDisclaimer } from '@/store/thunks/settingsThunks';

import appMark from '../../../assets/images/splash-icon.png';

const WelcomeScreen: React.FC = () => {
  const dispatch = useAppDispatch();
  return (
    <Screen
      variant="root"
      title="Perennial"
      subtitle="Your health, through every stage of life"
      actions={<Image aria-hidden source={appMark} style={styles.mark} />}
      footer={<Button label="I understand" onPress={() => void dispatch(acceptDisclaimer())} />}
    >
      <Card>
        <CardRows>
          <RowContent
            icon="phone-portrait-outline"
            title="Stays on this phone"
            subtitle="Your records leave it only in files you choose to share."
          />
          <RowContent
            icon="eye-off-outline"
            title="No account, no tracking"
            subtitle="There is no advertising and no analytics."
          />
          <RowContent
            icon="download-outline"
            title="Yours to keep"
            subtitle="Export or delete everything, free. A new phone needs your backup."
          />
        </CardRows>
      </Card>
      <DisclaimerCard />
    </Screen>
  );
};

const styles = StyleSheet.create({
  mark: { width: 56, height: 56 },
});

export default WelcomeScreen;
