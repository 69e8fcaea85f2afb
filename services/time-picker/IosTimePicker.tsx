import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';

import type { TimePickerProps } from '../types';

import { formatTime, parseTime } from './pickerTime';
import { TimePickerSheet } from './TimePickerSheet';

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
