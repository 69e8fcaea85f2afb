import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { TimePickerSheet } from './TimePickerSheet';
import type { TimePickerProps } from './types';

// The native pickers edit a Date in the phone's time zone. No zone changes its offset on this day.
const REFERENCE_DATE = '2020-01-15';

function parseTime(time: string): Date {
  return dayjs(`${REFERENCE_DATE}T${time}`).toDate();
}

function formatTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}

function IosTimePicker(props: TimePickerProps): ReactElement {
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

/** Opens the dialog once. The library's component would reset it whenever `onChange` changes identity. */
function AndroidTimePicker(props: TimePickerProps): null {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const { initialTime, confirmLabel, cancelLabel } = propsRef.current;
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: parseTime(initialTime),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onChange: (event, date) =>
        event.type === 'set' && date ? propsRef.current.onConfirm(formatTime(date)) : propsRef.current.onCancel(),
      onError: () => propsRef.current.onCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

export const NativeTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
