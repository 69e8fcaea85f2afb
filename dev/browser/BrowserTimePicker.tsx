import { useState, type CSSProperties, type ReactElement } from 'react';

import { colorsByScheme } from '@/lib/colors';
import { FONT_FAMILY, fontSizes, fontWeights, radii, spacing } from '@/lib/theme';
import { TimePickerSheet } from '@/services/time-picker/TimePickerSheet';
import type { TimePickerProps } from '@/services/types';

export function BrowserTimePicker(props: TimePickerProps): ReactElement {
  const { title, initialTime, colorScheme, onConfirm } = props;
  const [time, setTime] = useState(initialTime);
  const colors = colorsByScheme[colorScheme];

  // The input's value is empty while one of its fields is cleared.
  return (
    <TimePickerSheet {...props} onConfirm={() => onConfirm(time || initialTime)}>
      <input
        type="time"
        aria-label={title}
        data-testid="time-input"
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={{ ...inputStyle, colorScheme, color: colors.text, backgroundColor: colors.surfaceTinted }}
      />
    </TimePickerSheet>
  );
}

const inputStyle: CSSProperties = {
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.input,
  fontFamily: FONT_FAMILY,
  fontSize: fontSizes.display.fontSize,
  fontWeight: fontWeights.bold,
};
