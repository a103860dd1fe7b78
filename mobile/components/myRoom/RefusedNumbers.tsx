import type { ReactElement } from 'react';
import { Chip, Cluster, Notice } from '@/components/core';
import { useQueue } from '@/hooks/api/useWrite';
import { roomNumberKind } from '@/lib/rooms/queueKinds';

/** Shown apart from the stays, because the room that a number was meant for may be gone. */
export function RefusedNumbers({ weekendId }: { weekendId: string }): ReactElement {
  const { entries, add, discard } = useQueue(roomNumberKind);
  return (
    <>
      {entries.map(
        ({ id, payload, refusal }) =>
          refusal &&
          payload.weekendId === weekendId && (
            <Notice
              key={id}
              tone="red"
              title={`Room number ${payload.roomNumber} was not saved`}
              message={refusal.message}
              action={{ label: 'Dismiss', onPress: () => void discard(id) }}
            >
              {refusal.code === 'numberTaken' && (
                <Cluster>
                  <Chip
                    label="I have looked: it is right"
                    onPress={() => void add({ ...payload, lookedAgain: true }).then(() => discard(id))}
                  />
                </Cluster>
              )}
            </Notice>
          ),
      )}
    </>
  );
}
