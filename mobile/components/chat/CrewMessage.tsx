import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Initials, Note } from '@/components/core';
import { DELETED_WORDS } from '@/lib/chat/messageWords';
import type { MessageRow } from '@/lib/chat/threadRows';
import { space, usePalette } from '@/theme';
import { bubbleStyles, INITIALS_SIZE } from './bubbleStyles';
import { Byline } from './Byline';
import { MessagePhoto } from './MessagePhoto';
import { MessagePress } from './MessagePress';
import { MessageText } from './MessageText';
import { QuestionState } from './QuestionState';
import { QuotedText } from './QuotedText';

export function CrewMessage({ row: { message, own, leads } }: { row: MessageRow }): ReactElement {
  const palette = usePalette();
  const shape = [bubbleStyles.bubble, own ? bubbleStyles.own : bubbleStyles.others];
  const fill = own
    ? { backgroundColor: palette.ink, borderColor: palette.ink }
    : { backgroundColor: palette.card, borderColor: palette.rule };
  return (
    <View style={styles.message}>
      {!own && (
        <View style={styles.initials}>
          {leads && <Initials name={message.senderName} size={INITIALS_SIZE} />}
        </View>
      )}
      <View style={styles.words}>
        {leads && <Byline message={message} own={own} />}
        {message.deleted ? (
          <View style={[shape, { borderColor: palette.rule }]}>
            <Note>{DELETED_WORDS}</Note>
          </View>
        ) : (
          <MessagePress message={message} style={[shape, fill]}>
            {message.replyTo && (
              <QuotedText heading={message.replyTo.senderName} text={message.replyTo.excerpt} onInk={own} />
            )}
            {message.about && <QuotedText heading="About" text={message.about} onInk={own} />}
            {message.photoUrl && <MessagePhoto key={message.id} message={message} />}
            <MessageText body={message.body} mentions={message.mentions} tone={own ? 'onInk' : 'ink'} />
          </MessagePress>
        )}
        {message.question && !message.deleted && (
          <QuestionState key={message.id} message={message} own={own} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: space.sm },
  initials: { width: INITIALS_SIZE },
  words: { flex: 1, gap: space.xs },
});
