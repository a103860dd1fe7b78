import type { ReactElement } from 'react';
import { EmptyState } from '@/components/core';
import { useActing } from '@/hooks/useActing';
import { useGoHome } from '@/hooks/useHomeWhen';

export function NotOnWeekend(): ReactElement {
  const { actingAs } = useActing();
  const goHome = useGoHome();
  return (
    <EmptyState
      icon="calendar-clear"
      title={`${actingAs ? `${actingAs.displayName} is` : 'You are'} not on this weekend`}
      message="It opens here if the travel office adds it to the plan."
      action={{ label: 'See all weekends', onPress: goHome }}
    />
  );
}
