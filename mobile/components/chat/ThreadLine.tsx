import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MessageRow, DrawnRow } from '@/lib/chat/threadRows';
import { longDateText } from '@/lib/time/formats';
import { space, usePalette } from '@/theme';
import { AnnouncementCard } from './AnnouncementCard';
import { PlanNotice } from './PlanNotice';
import { CrewMessage } from './CrewMessage';
import { useThreadSetting } from './threadContext';
import { ThreadMark } from './ThreadMark';
import { WaitingMessage } from './WaitingMessage';

function contentOf(row: MessageRow): ReactElement {
  const { message } = row;
  if (message.kind === 'planNotice') return <PlanNotice message={message} />;
  if (message.kind === 'announcement' && !message.deleted) return <AnnouncementCard message={message} />;
  return <CrewMessage row={row} />;
}

/** One row of the list. Its headings are part of it, so that the list holds its place by message. */
export function ThreadLine({ row }: { row: DrawnRow }): ReactElement {
  const palette = usePalette();
  const { markedSeq } = useThreadSetting();
  if ('waiting' in row) {
    return (
      <View style={styles.line}>
        <WaitingMessage row={row} />
      </View>
    );
  }
  const marked = row.message.seq === markedSeq && { backgroundColor: palette.amberWash };
  return (
    <View style={[styles.line, row.leads && styles.leading, marked]}>
      {row.day && <ThreadMark label={longDateText(row.day)} />}
      {row.firstNew && <ThreadMark amber label="New messages" />}
      {contentOf(row)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.gutter, paddingVertical: 2 },
  leading: { paddingTop: space.md },
});
