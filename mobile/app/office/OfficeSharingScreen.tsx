import { useState, type ReactElement } from 'react';
import { ActionButton, ScreenFrame } from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { MarkManyDrawer } from '@/components/office/roomSharing/MarkManyDrawer';
import { MarksDrawer } from '@/components/office/roomSharing/MarksDrawer';
import { SharingList } from '@/components/office/roomSharing/SharingList';
import { useSharingMarks } from '@/hooks/api/useRooms';
import { usePeople } from '@/hooks/api/usePeople';

export default function OfficeSharingScreen(): ReactElement {
  const people = usePeople();
  const marks = useSharingMarks();
  const [userId, setUserId] = useState<string | null>(null);
  const [markingMany, setMarkingMany] = useState(false);
  const team = people.data && marks.data && { people: people.data, marks: marks.data };

  return (
    <ScreenFrame
      label="Office"
      title="Who shares"
      scroll={false}
      banner={<OfflineEditsNotice />}
      footer={team && <ActionButton label="Mark several people" onPress={() => setMarkingMany(true)} />}
    >
      {team ? (
        <>
          <SharingList {...team} onOpen={setUserId} />
          {userId && <MarksDrawer {...team} userId={userId} onClose={() => setUserId(null)} />}
          {markingMany && <MarkManyDrawer {...team} onClose={() => setMarkingMany(false)} />}
        </>
      ) : (
        <ReadState reads={[people, marks]} />
      )}
    </ScreenFrame>
  );
}
