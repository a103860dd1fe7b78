import { StyleSheet } from 'react-native';
import { measure, radius, space } from '@/theme';

export const INITIALS_SIZE = 28;

export const bubbleStyles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    minWidth: measure.touch,
    minHeight: measure.touch,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  own: { alignSelf: 'flex-end', borderTopRightRadius: 4 },
  others: { alignSelf: 'flex-start', borderTopLeftRadius: 4 },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  bylineOwn: { justifyContent: 'flex-end' },
});
