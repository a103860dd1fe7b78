import type { Message } from '@crew-travel/contract/chat/chat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, StatusChip, ToolButton } from '@/components/core';
import { useMarkDone } from '@/hooks/api/useChat';
import { errorWords } from '@/lib/api/errors';
import { showToast } from '@/lib/feedback/toast';
import { bubbleStyles } from './bubbleStyles';
import { useThreadSetting } from './threadContext';

const STATES = {
  open: { tone: 'amber', icon: 'hourglass', label: 'Waiting for the office' },
  answered: { tone: 'green', icon: 'arrow-undo', label: 'Answered' },
  done: { tone: 'green', icon: 'checkmark', label: 'Marked done' },
} as const;

/** Where a question stands and, for the office, the two ways to close it. */
export function QuestionState({ message, own }: { message: Message; own: boolean }): ReactElement {
  const { isOffice, startReply } = useThreadSetting();
  const done = useMarkDone(message);
  const markDone = (): void =>
    done.mutate(undefined, { onError: (error) => showToast({ tone: 'error', message: errorWords(error) }) });
  return (
    <View style={[bubbleStyles.byline, own && bubbleStyles.bylineOwn]}>
      {isOffice && message.question === 'open' ? (
        <>
          {!own && <ActionButton compact label="Answer" onPress={() => startReply(message)} />}
          <ToolButton label="Mark done" busy={done.isPending} onPress={markDone} />
        </>
      ) : (
        <StatusChip {...STATES[message.question ?? 'open']} />
      )}
    </View>
  );
}
