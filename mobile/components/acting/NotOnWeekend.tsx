import type { ReactElement } from 'react';
import { EmptyState } from '@/components/core';
import { useActing } from '@/hooks/session/useActing';
import { useGoHome } from '@/hooks/navigation/useHomeWhen';

export function NotOnWeekend(): ReactElement {
  const { actingAs } = useActing();
  const goHome = useGoHome();
  return (
    <EmptyState
      icon="calendar-clear"
      title={`${actingAs ? `${actingAs.displayName} is` : 'You are'} not on this weekend`}
      message="If that is wrong, ask the travel office."
      action={{ label: 'See all weekends', onPress: goHome }}
    />
  );
}
