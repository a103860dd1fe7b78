import type { Message } from '@crew-travel/contract/chat/chat';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/core';
import { useThreadSetting } from './threadContext';

export function GotItButton({ announcement }: { announcement: Message }): ReactElement {
  const { pins } = useThreadSetting();
  const confirmed = pins.justConfirmedSeq === announcement.seq;
  return (
    <ActionButton
      compact
      label={confirmed ? 'Confirmed' : 'Got it'}
      disabled={confirmed}
      onPress={() => pins.confirm(announcement)}
    />
  );
}
