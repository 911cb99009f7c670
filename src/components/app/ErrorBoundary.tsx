import React from 'react';

import { EmptyState, Screen } from '@/components/common';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a screen that failed to render with a retry. The error is not logged or sent. */
export class ErrorBoundary extends React.Component<React.PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private readonly handleRetry = () => this.setState({ hasError: false });

  override render(): React.ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen variant="root" title="Perennial">
        <EmptyState
          icon="refresh-circle-outline"
          title="This screen could not be shown"
          hint="Everything you saved is still on this phone."
          action={{ label: 'Try again', onPress: this.handleRetry }}
        />
      </Screen>
    );
  }
}
