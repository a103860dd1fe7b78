import { moneyText } from '@crew-travel/contract/paperwork/currencies';
import { messageKind } from './chat/queueKinds';
import { claimKind, paperKind } from './paperwork/queueKinds';
import { PAPER_TYPES, paperDetail } from './paperwork/words';
import type { QueueEntry, QueueKind } from './queue/types';
import { roomNumberKind } from './rooms/queueKinds';

interface Words {
  title: string;
  detail?: string;
}

function worded<Payload>(kind: QueueKind<Payload>, words: (payload: Payload) => Words) {
  return [kind.name, words as (payload: unknown) => Words] as const;
}

const WORDS = new Map([
  worded(messageKind, ({ body, toOffice }) => ({
    title: toOffice ? 'Message to the office' : 'Message',
    detail: body || 'Photo',
  })),
  worded(roomNumberKind, ({ roomNumber }) => ({ title: `Room number ${roomNumber}` })),
  worded(paperKind, (paper) => ({ title: PAPER_TYPES[paper.type].label, detail: paperDetail(paper) })),
  worded(claimKind, (write) =>
    write.action === 'delete'
      ? { title: 'Deletion of a claim' }
      : {
          title: `${write.action === 'add' ? 'Claim' : 'Changed claim'} for ${moneyText(write.fields)}`,
          detail: write.fields.note,
        },
  ),
]);

export function unsentInWords({ kind, payload }: QueueEntry): Words {
  return WORDS.get(kind)?.(payload) ?? { title: '“Got it”' };
}
