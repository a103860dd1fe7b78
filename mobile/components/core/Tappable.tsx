import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/theme';
import { pressOnSpace } from './spaceKey';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** How a press shows: `wash` tints a row or card, `dim` suits a filled control. */
  feedback?: 'wash' | 'dim';
}

export function Tappable({
  onPress,
  style,
  feedback = 'dim',
  role = 'button',
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(role !== 'button' && !rest.disabled && pressOnSpace(onPress))}
      {...rest}
      style={(state) => [
        style,
        feedback === 'wash' &&
          (state.pressed || ('hovered' in state && state.hovered === true)) && {
            backgroundColor: palette.well,
          },
        feedback === 'dim' && state.pressed && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
});
