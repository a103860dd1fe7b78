import { isBlank, MAX_MESSAGE_LENGTH, messageLength } from '@crew-travel/contract/chat/chatRules';
import { useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { AppText, Chip, IconButton } from '@/components/core';
import { usePrivateRoster, useRoster } from '@/hooks/api/useChat';
import type { UnsentText } from '@/hooks/chat/useUnsentText';
import { useAccount } from '@/hooks/session/useAccount';
import { useActing } from '@/hooks/session/useActing';
import { suggestMentions } from '@/lib/chat/mentionTyping';
import { atTextScale, measure, space, typefaces, usePalette } from '@/theme';
import { Addressees } from './Addressees';
import { growingField, isSendKey } from './composerKeys';

const COUNT_FROM = MAX_MESSAGE_LENGTH - 200;

interface Props {
  weekendId: string;
  unsent: UnsentText;
  field: RefObject<TextInput | null>;
  onChange: (next: UnsentText) => void;
  onSend: () => void;
  onPhoto: () => void;
  /** For the office. */
  onAnnounce?: () => void;
}

export function WritingBar({
  weekendId,
  unsent,
  field,
  onChange,
  onSend,
  onPhoto,
  onAnnounce,
}: Props): ReactElement {
  const palette = usePalette();
  const { user } = useAccount();
  const { actingAs } = useActing();
  const [focused, setFocused] = useState(false);
  // Counted from the end, so that it stays right while the text before it grows.
  const [afterCaret, setAfterCaret] = useState(0);
  const { text, replyTo, toOffice } = unsent;
  const isPrivate = Boolean(toOffice || replyTo?.toOffice || replyTo?.audienceName);
  const everyone = useRoster(weekendId);
  const readers = usePrivateRoster(weekendId, { replyToSeq: replyTo?.seq, toOffice }, isPrivate);
  const roster = isPrivate ? readers : everyone;
  const prompt = toOffice ? 'Message the office' : isPrivate ? 'Reply privately' : 'Message the team';
  const length = messageLength(text.trim());
  const tooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = !isBlank(text) && !tooLong;
  const suggestions = roster ? suggestMentions(text, text.length - afterCaret, roster, user.id) : [];

  function type(next: string): void {
    if (next === '') setAfterCaret(0);
    onChange({ ...unsent, text: next });
  }

  function complete(completed: string): void {
    type(completed);
    field.current?.focus();
  }

  function send(): void {
    if (!canSend) return;
    setAfterCaret(0);
    onSend();
    field.current?.focus();
  }

  function pressKey(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    if (suggestions[0]) complete(suggestions[0].completed);
    else send();
  }

  return (
    <>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map(({ name, isGroup, completed }) => (
            <Chip
              key={`${isGroup} ${name}`}
              icon={isGroup ? 'people' : 'at'}
              label={name}
              accessibilityLabel={`Mention ${name}`}
              onPress={() => complete(completed)}
            />
          ))}
        </ScrollView>
      )}
      <Addressees unsent={unsent} onChange={onChange} />
      <View
        style={[
          styles.bar,
          {
            backgroundColor: palette.card,
            borderColor: tooLong ? palette.red : focused ? palette.ink : palette.edge,
          },
        ]}
      >
        {onAnnounce && <IconButton icon="megaphone" label="New announcement" onPress={onAnnounce} />}
        <IconButton icon="camera" label="Add a photo" onPress={onPhoto} />
        <TextInput
          ref={field}
          multiline
          aria-label="Message"
          aria-invalid={tooLong}
          placeholder={actingAs ? `Write for ${actingAs.displayName.split(' ')[0]}` : prompt}
          placeholderTextColor={palette.quiet}
          value={text}
          onChangeText={type}
          onSelectionChange={({ nativeEvent }) =>
            setAfterCaret(Math.max(0, text.length - nativeEvent.selection.end))
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onKeyPress={pressKey}
          numberOfLines={growingField.rows}
          style={atTextScale([styles.field, growingField.style, { color: palette.ink }])}
        />
        <IconButton kind="ink" icon="arrow-up" label="Send" disabled={!canSend} onPress={send} />
      </View>
      {length >= COUNT_FROM && (
        <AppText aria-live="polite" variant="note" tone={tooLong ? 'red' : 'quiet'} style={styles.count}>
          {tooLong
            ? `Too long by ${length - MAX_MESSAGE_LENGTH}. Shorten it, or send it in two.`
            : `${MAX_MESSAGE_LENGTH - length} characters left`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: space.sm },
  bar: { flexDirection: 'row', alignItems: 'flex-end', padding: 2, borderRadius: 25, borderWidth: 1 },
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: measure.touch,
    maxHeight: 132,
    paddingHorizontal: 6,
    paddingTop: 11,
    paddingBottom: 11,
    fontFamily: typefaces.regular,
    fontSize: 16,
    lineHeight: 22,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  count: { textAlign: 'right' },
});
