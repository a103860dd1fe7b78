import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, Note } from '@/components/core';
import type { UnsentText } from '@/hooks/chat/useUnsentText';
import { useActing } from '@/hooks/session/useActing';
import type { ReplyTarget } from '@/lib/chat/messageWords';
import { PINNED_TEXT_SCALE, space } from '@/theme';
import { QuotedText } from './QuotedText';
import { useThreadSetting } from './threadContext';

interface Props {
  unsent: UnsentText;
  onChange: (next: UnsentText) => void;
}

function replyHeading({ senderName, audienceName, toOffice }: ReplyTarget): string {
  if (toOffice) return `Private reply to ${senderName}`;
  return `Reply to ${senderName}${audienceName ? `, only to ${audienceName}` : ''}`;
}

/** What a message being written quotes, and who will read it. */
export function Addressees({ unsent, onChange }: Props): ReactElement {
  const { isOffice } = useThreadSetting();
  const { actingAs } = useActing();
  const { replyTo, about, toOffice = false } = unsent;
  const asker = actingAs
    ? `${actingAs.displayName}, their managers`
    : isOffice
      ? 'whoever asked, their managers'
      : 'you, your managers';
  const isPrivate = toOffice || replyTo?.toOffice;
  const others = replyTo?.audienceName
    ? `Off: the people of ${replyTo.audienceName} read this.`
    : 'Off: everyone reads this.';
  return (
    <>
      {replyTo && (
        <View style={styles.quote}>
          <QuotedText heading={replyHeading(replyTo)} text={replyTo.excerpt} />
          <IconButton
            kind="bare"
            icon="close"
            label="Cancel the reply"
            onPress={() => onChange({ ...unsent, replyTo: undefined })}
          />
        </View>
      )}
      {about && (
        <View style={styles.quote}>
          <QuotedText heading="About" text={about} />
          <IconButton
            kind="bare"
            icon="close"
            label="Remove the quote"
            onPress={() => onChange({ ...unsent, about: undefined })}
          />
        </View>
      )}
      {(!isOffice || replyTo?.toOffice) && (
        <View style={styles.readers}>
          {!replyTo?.toOffice && (
            <Chip
              icon={toOffice ? 'lock-closed' : 'lock-open'}
              label="Ask the office"
              selected={toOffice}
              onPress={() => onChange({ ...unsent, toOffice: !toOffice, about: undefined })}
            />
          )}
          <Note aria-live="polite" maxFontSizeMultiplier={PINNED_TEXT_SCALE} style={styles.note}>
            {isPrivate ? `Only ${asker} and the office read this.` : others}
          </Note>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.xs,
  },
  readers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    marginVertical: -space.xs,
  },
  note: { flex: 1, minWidth: 120 },
});
