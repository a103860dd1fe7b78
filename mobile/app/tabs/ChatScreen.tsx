import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function ChatScreen(): ReactElement {
  return <ScreenFrame title="Chat" />;
}
