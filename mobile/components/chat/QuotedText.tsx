import type { Quote } from '@crew-travel/contract/chat/chat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/core';
import { DELETED_WORDS } from '@/lib/chat/messageWords';
import { space, usePalette } from '@/theme';

interface Props {
  quote: Quote;
  /** In place of the bare name. */
  heading?: string;
  onInk?: boolean;
}

export function QuotedText({ quote, heading, onInk = false }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.quote, { borderColor: palette.edge }]}>
      <AppText variant="noteStrong" tone={onInk ? 'onInk' : 'ink'}>
        {heading ?? quote.senderName}
      </AppText>
      <AppText variant="note" tone={onInk ? 'rule' : 'quiet'} numberOfLines={2}>
        {quote.excerpt || DELETED_WORDS}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { flexShrink: 1, borderLeftWidth: 2, paddingLeft: space.sm, marginVertical: 2 },
});
