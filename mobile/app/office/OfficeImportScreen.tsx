import type { ImportKind } from '@crew-travel/contract/imports/sheets';
import { counted, countedPeople } from '@crew-travel/contract/text/counts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, ScreenFrame } from '@/components/core';
import { ImportFlow } from '@/components/office/imports/ImportFlow';
import { WeekendImport } from '@/components/office/imports/WeekendImport';
import { showToast } from '@/lib/feedback/toast';

export default function OfficeImportScreen({
  route,
}: StaticScreenProps<{ kind: ImportKind; weekendId?: string }>): ReactElement {
  const navigation = useNavigation();
  const { kind, weekendId } = route.params;
  if (kind === 'people' || kind === 'season') {
    return (
      <ImportFlow
        kind={kind}
        label={`Import · ${kind === 'people' ? 'People' : 'Season'}`}
        people={[]}
        onDone={({ counts }) => {
          const added = kind === 'people' ? countedPeople(counts.new) : counted(counts.new, 'weekend');
          showToast(`Added ${added}, and updated ${counts.changed}.`);
          navigation.goBack();
        }}
      />
    );
  }
  if (weekendId && ['itinerary', 'rooms'].includes(kind))
    return <WeekendImport kind={kind} weekendId={weekendId} />;
  return (
    <ScreenFrame title="Import">
      <EmptyState
        title="This link is not complete"
        message="Open a weekend in the Office, then choose Import."
      />
    </ScreenFrame>
  );
}
