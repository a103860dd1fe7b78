import { ALREADY_REVIEWED } from '@crew-travel/contract/paperwork/expenseRules';
import type { ReactElement } from 'react';
import { ActionButton, Cluster, Notice, ToolButton } from '@/components/core';
import { confirmThen } from '@/lib/feedback/confirmThen';
import type { QueueEntry } from '@/lib/queue/types';
import { runtime } from '@/lib/runtime';

/** Why the server refused a queued write, with the ways out. */
export function RefusalNotice({ entry }: { entry: QueueEntry }): ReactElement | null {
  if (!entry.refusal) return null;
  const { code, message, fields } = entry.refusal;
  if (code === ALREADY_REVIEWED) {
    const dismiss = { label: 'Dismiss', onPress: () => void runtime.queue.discard(entry.id) };
    return (
      <Notice
        tone="red"
        title={message}
        message="Your change came after the office's review."
        action={dismiss}
      />
    );
  }

  const question = {
    title: 'Discard this?',
    message: 'It has not reached the team.',
    confirmLabel: 'Discard',
  };
  const discard = () => confirmThen(question, () => runtime.queue.discard(entry.id));

  return (
    <>
      <Notice tone="red" title="Not sent" message={Object.values(fields)[0] ?? message} />
      <Cluster>
        <ToolButton label="Send again" onPress={() => void runtime.queue.retry(entry.id)} />
        <ActionButton compact kind="danger" label="Discard" onPress={discard} />
      </Cluster>
    </>
  );
}
