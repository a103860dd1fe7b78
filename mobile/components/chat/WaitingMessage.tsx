import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, StatusChip, ToolButton } from '@/components/core';
import type { WaitingRow } from '@/lib/chat/threadRows';
import { space, usePalette } from '@/theme';
import { bubbleStyles } from './bubbleStyles';
import { Thumbnail } from './MessagePhoto';
import { MessageText } from './MessageText';
import { QuotedText } from './QuotedText';
import { useThreadSetting } from './threadContext';

/** A message that the server does not have: pending, or refused with the reason. */
export function WaitingMessage({ row: { waiting } }: { row: WaitingRow }): ReactElement {
  const palette = usePalette();
  const { outbox } = useThreadSetting();
  const { id, payload, refusal } = waiting;
  const outline = { backgroundColor: palette.well, borderColor: refusal ? palette.red : palette.rule };
  return (
    <View testID="waiting-message" style={styles.message}>
      <View style={[bubbleStyles.bubble, bubbleStyles.own, outline]}>
        {payload.announcement && <AppText variant="label">Announcement</AppText>}
        {payload.toOffice && <AppText variant="label">To the office</AppText>}
        {payload.replyTo && (
          <QuotedText heading={payload.replyTo.senderName} text={payload.replyTo.excerpt} />
        )}
        {payload.about && <QuotedText heading="About" text={payload.about} />}
        {waiting.photo && <Thumbnail key={id} source={{ unsent: waiting }} />}
        <MessageText body={payload.body} />
      </View>
      {refusal ? (
        <>
          <AppText role="alert" variant="note" tone="red" style={styles.reason}>
            Not sent. {Object.values(refusal.fields)[0] ?? refusal.message}
          </AppText>
          <View style={[bubbleStyles.byline, bubbleStyles.bylineOwn]}>
            <ActionButton compact kind="quiet" label="Discard" onPress={() => outbox.discard(id)} />
            <ToolButton label="Retry" onPress={() => outbox.retry(id)} />
          </View>
        </>
      ) : (
        <View style={[bubbleStyles.byline, bubbleStyles.bylineOwn]}>
          <StatusChip tone="amber" icon="time" label="Pending" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.xs, paddingVertical: space.xs },
  reason: { textAlign: 'right' },
});
