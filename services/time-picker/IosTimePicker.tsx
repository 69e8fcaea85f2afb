import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { formatTime, parseTime } from './pickerTime';
import { TimePickerSheet } from './TimePickerSheet';
import type { TimePickerProps } from '../types';

export function IosTimePicker(props: TimePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseTime(props.initialTime));
  return (
    <TimePickerSheet {...props} onConfirm={() => props.onConfirm(formatTime(date))}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={date}
        themeVariant={props.colorScheme}
        onChange={(_event, selectedDate) => setDate(selectedDate ?? date)}
      />
    </TimePickerSheet>
  );
}
