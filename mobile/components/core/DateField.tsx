import { writeDate } from '@crew-travel/contract/time/dateWords';
import { isRealDate } from '@crew-travel/contract/time/time';
import { readTypedDate } from '@crew-travel/contract/time/typedDate';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { MonthPicker } from './MonthPicker';
import { ParsedField, type ParsedFieldProps } from './ParsedField';
import { Drawer } from './Drawer';
import { localToday } from '@/lib/time/formats';

const WIDTH_FOR_WEEKDAY = 205;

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
  const [today] = useState(() => localToday(Date.now()));
  const setting = { today, max, near: near && isRealDate(near) ? near : undefined };
  const anchor = setting.near ?? today;
  const chosen = isRealDate(field.value) ? field.value : undefined;
  return (
    <View style={style} onLayout={(event) => setNarrow(event.nativeEvent.layout.width < WIDTH_FOR_WEEKDAY)}>
      <ParsedField
        placeholder="Day month year"
        read={(text) => readTypedDate(text, setting)}
        show={(date) => writeDate(date, { weekday: !narrow, year: true })}
        unreadable={`Type a date with the month’s name, such as ${writeDate(anchor, { year: true })}.`}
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
