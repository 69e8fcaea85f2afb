import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

import type { TimePickerProps } from '../types';

import { formatTime, parseTime } from './pickerTime';

/** Opens the dialog once. The library's component would reset it whenever `onChange` changes identity. */
export function AndroidTimePicker(props: TimePickerProps): null {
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
