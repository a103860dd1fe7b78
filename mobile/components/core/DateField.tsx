import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isIsoDate, readTypedDate, spellDate } from '@/lib/typing/typedDate';
import { IconButton } from './IconButton';
import { loadedOnDemand } from './loadedOnDemand';
import { ParsedField, type ParsedFieldProps } from './ParsedField';
import { Drawer } from './Drawer';

const MonthPicker = loadedOnDemand(() => import('./MonthPicker'));

const WIDTH_FOR_WEEKDAY = 205;
const withoutWeekday = (date: string): string => spellDate(date).slice(4);

interface Props extends ParsedFieldProps {
  /** The date that an empty field's calendar opens on, and that settles a missing year. */
  near?: string;
  min?: string;
  max?: string;
}

/** A plain date, as yyyy-MM-dd, typed or picked from a calendar. */
export function DateField({ near, min, max, style, ...field }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const [narrow, setNarrow] = useState(false);
  const anchor = near && isIsoDate(near) ? near : DateTime.now().toISODate();
  const chosen = isIsoDate(field.value) ? field.value : undefined;
  return (
    <View style={style} onLayout={(event) => setNarrow(event.nativeEvent.layout.width < WIDTH_FOR_WEEKDAY)}>
      <ParsedField
        placeholder="Day month year"
        read={(text) => readTypedDate(text, anchor)}
        show={narrow ? withoutWeekday : spellDate}
        unreadable={`Type a date with the month’s name, such as ${withoutWeekday(anchor)}.`}
        trailing={
          <IconButton
            kind="bare"
            icon="calendar-clear"
            label="Open calendar"
            disabled={field.editable === false}
            onPress={() => setPicking(true)}
          />
        }
        {...field}
      />
      <Drawer open={picking} title={field.label} small onClose={() => setPicking(false)}>
        <MonthPicker
          chosen={chosen}
          opensOn={chosen ?? anchor}
          min={min}
          max={max}
          onPick={(date) => {
            field.onChange(date);
            setPicking(false);
          }}
        />
      </Drawer>
    </View>
  );
}
