import type { Mention } from '@crew-travel/contract/chat/chat';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '@/components/core';
import { openLink } from '@/lib/chat/openLink';
import { textParts } from '@/lib/chat/textParts';
import { typefaces, usePalette, type Tone } from '@/theme';
import { useThreadSetting } from './threadContext';

interface Props {
  body: string;
  mentions?: Mention[];
  tone?: Tone;
}

export function MessageText({ body, mentions, tone }: Props): ReactElement | null {
  const palette = usePalette();
  const { namesReader } = useThreadSetting();
  const called = { backgroundColor: palette.amber, color: palette.onAmber };
  if (!body) return null;
  return (
    <AppText tone={tone}>
      {textParts(body, mentions).map(({ text, href, mention }, index) => {
        if (href) {
          return (
            <Text key={index} role="link" onPress={() => openLink(href)} style={styles.link}>
              {text}
            </Text>
          );
        }
        if (!mention) return text;
        return (
          <Text key={index} style={[styles.mention, namesReader(mention) && called]}>
            {text}
          </Text>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  mention: { fontFamily: typefaces.medium, borderRadius: 4 },
});
