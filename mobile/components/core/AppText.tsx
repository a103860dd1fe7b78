import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { atTextScale, sharedStyle, typeScale, usePalette, type TextVariant, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function AppText({ variant = 'body', tone, heading, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const color = palette[tone ?? (variant === 'label' ? 'quiet' : 'ink')];
  const mostScale = rest.allowFontScaling === false ? 1 : rest.maxFontSizeMultiplier;
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={atTextScale([typeScale[variant], sharedStyle({ color }), style], mostScale)}
    />
  );
}
