import type { ReactElement } from 'react';
import { IconButton } from '@/components/core';
import { useMute } from '@/hooks/api/useChat';
import { errorWords } from '@/lib/api/errors';
import type { WeekendChat } from '@/lib/chat/weekendChat';
import { showToast } from '@/lib/feedback/toast';

export function MuteButton({ chat, muted }: { chat: WeekendChat; muted: boolean }): ReactElement {
  const mute = useMute(chat);
  const toggle = (): void =>
    mute.mutate(!muted, {
      onSuccess: () =>
        showToast(
          muted ? 'Chat notifications are on.' : 'Muted. Announcements and mentions still reach you.',
        ),
      onError: (error) => showToast({ tone: 'error', message: errorWords(error) }),
    });
  return (
    <IconButton
      icon={muted ? 'notifications-off' : 'notifications'}
      kind={muted ? 'ink' : 'well'}
      label={muted ? 'Unmute this chat' : 'Mute this chat'}
      onPress={toggle}
    />
  );
}
