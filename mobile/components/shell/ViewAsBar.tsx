import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '@/components/core';
import { useActing } from '@/hooks/session/useActing';

export function ViewAsBar(): ReactElement | null {
  const navigation = useNavigation();
  const { person, readOnly, withDraft, stopActing } = useActing();
  if (!readOnly) return null;

  function exit(): void {
    if (navigation.canGoBack()) navigation.goBack();
    stopActing();
  }

  return (
    <Notice
      tone="amber"
      icon="eye"
      title={`Viewing as ${person.displayName}${withDraft ? ', with your draft' : ''}`}
      message="Read-only. Nothing is marked as seen."
      action={{ label: 'Exit', onPress: exit }}
    />
  );
}
