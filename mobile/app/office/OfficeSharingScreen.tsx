import type { Person } from '@crew-travel/contract/people';
import { useState, type ReactElement } from 'react';
import { ActionButton, ErrorState, LoadingState, ScreenFrame } from '@/components/core';
import { OfflineEditsNotice } from '@/components/office/OfflineEditsNotice';
import { MarkManySheet } from '@/components/sharing/MarkManySheet';
import { MarksSheet } from '@/components/sharing/MarksSheet';
import { SharingList } from '@/components/sharing/SharingList';
import { useOfficeRead } from '@/hooks/api/useOfficeRead';
import { useSharingMarks } from '@/hooks/api/useRooming';
import { errorWords } from '@/lib/api/errors';
import { boardPaths } from '@/lib/api/paths/board';

export default function OfficeSharingScreen(): ReactElement {
  const people = useOfficeRead<Person[]>(boardPaths.people);
  const marks = useSharingMarks();
  const [userId, setUserId] = useState<string | null>(null);
  const [markingMany, setMarkingMany] = useState(false);
  const team = people.data && marks.data && { people: people.data, marks: marks.data };
  const error = people.error ?? marks.error;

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
          {userId && <MarksSheet {...team} userId={userId} onClose={() => setUserId(null)} />}
          {markingMany && <MarkManySheet {...team} onClose={() => setMarkingMany(false)} />}
        </>
      ) : error ? (
        <ErrorState
          message={errorWords(error)}
          onRetry={() => Promise.all([people.refetch(), marks.refetch()])}
        />
      ) : (
        <LoadingState />
      )}
    </ScreenFrame>
  );
}
