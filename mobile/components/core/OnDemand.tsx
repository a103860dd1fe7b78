import { Component, type ReactNode } from 'react';
import { restartApp } from '@/lib/feedback/restart';
import { ErrorState } from './ErrorState';

interface Props {
  children: ReactNode;
}

/** Holds code that loads on demand: it gives a way out if that fails. */
export class OnDemand extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <ErrorState
        title="This could not be shown"
        message="Check your connection and try again. Everything you saved is safe."
        onRetry={restartApp}
      />
    );
  }
}
