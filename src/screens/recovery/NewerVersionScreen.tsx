import type React from 'react';

import { EmptyState, Screen } from '@/components/common';

interface NewerVersionScreenProps {
  onRetry: () => void;
}

/** Offers no export or restore: this version would drop the fields that it does not know. */
const NewerVersionScreen: React.FC<NewerVersionScreenProps> = ({ onRetry }) => (
  <Screen variant="root" title="Perennial">
    <EmptyState
      icon="arrow-up-circle-outline"
      title="Update Perennial to open your records"
      hint="They were saved by a newer version of the app. Nothing has been changed. Uninstalling the app would delete them."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  </Screen>
);

export default NewerVersionScreen;
