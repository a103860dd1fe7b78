import { monthAndYearInWords, writeDate } from '@crew-travel/contract/time/dateWords';
import { toInstant } from '@crew-travel/contract/time/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { measure, radius, usePalette } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const NoHeader = (): null => null;

/** The first day of a month so many on from this date's. */
function monthsLater(date: string, months: number): string {
  return toInstant(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + months)).slice(0, 10);
}

interface Props {
  chosen?: string;
  opensOn: string;
  min?: string;
  max?: string;
  onPick: (date: string) => void;
}

export function MonthPicker({ chosen, opensOn, min, max, onPick }: Props): ReactElement {
  const palette = usePalette();
  const [first, setFirst] = useState(monthsLater(opensOn, 0));
  const step = (months: number) => () => setFirst(monthsLater(first, months));

  const renderDay = ({ date }: { date?: { dateString: string; day: number } }): ReactElement => {
    const day = date?.dateString ?? first;
    const barred = Boolean((min && day < min) || (max && day > max));
    return (
      <Tappable
        aria-label={writeDate(day, { weekday: true, year: true })}
        disabled={barred}
        feedback={day === chosen ? 'dim' : 'wash'}
        onPress={() => onPick(day)}
        style={[styles.day, day === chosen && { backgroundColor: palette.ink }]}
      >
        <AppText variant="mono" tone={day === chosen ? 'onInk' : barred ? 'edge' : 'ink'}>
          {date?.day}
        </AppText>
      </Tappable>
    );
  };

  return (
    <View style={styles.picker}>
      <View style={styles.line}>
        <IconButton kind="bare" icon="play-back" label="Previous year" onPress={step(-12)} />
        <IconButton icon="chevron-back" label="Previous month" onPress={step(-1)} />
        <AppText variant="card" aria-live="polite" style={styles.cell}>
          {monthAndYearInWords(first)}
        </AppText>
        <IconButton icon="chevron-forward" label="Next month" onPress={step(1)} />
        <IconButton kind="bare" icon="play-forward" label="Next year" onPress={step(12)} />
      </View>
      <View aria-hidden style={styles.line}>
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="label" style={styles.cell}>
            {weekday}
          </AppText>
        ))}
      </View>
      <Calendar
        key={first}
        initialDate={first}
        firstDay={1}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={renderDay}
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
        style={styles.grid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, textAlign: 'center' },
  grid: { paddingLeft: 0, paddingRight: 0, minHeight: measure.touch * 6 },
  day: {
    minWidth: measure.touch,
    minHeight: measure.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
