import { Component, Suspense, type ReactNode } from 'react';
import { restartApp } from '@/lib/feedback/restart';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface Props {
  children: ReactNode;
  fallback?: ReactNode;
}

/** Holds code that loads on demand: a spinner while it comes, and a way out if it fails. */
export class OnDemand extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    const { children, fallback = <LoadingState /> } = this.props;
    if (!this.state.failed) return <Suspense fallback={fallback}>{children}</Suspense>;
    return (
      <ErrorState
        title="This could not be shown"
        message="Check your connection and try again. Everything you saved is safe."
        onRetry={restartApp}
      />
    );
  }
}
