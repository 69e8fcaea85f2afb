import type { ReactElement } from 'react';
import { Switch, Text } from 'react-native';

import { Row, ROW_TEXT_STYLE, type RowIcon } from './Row';
import { useSystemColors } from './useSystemColors';

interface SwitchRowProps {
  icon: RowIcon;
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ icon, label, ...switchProps }: SwitchRowProps): ReactElement {
  return (
    <Row icon={icon}>
      <Text style={[ROW_TEXT_STYLE, { color: useSystemColors().text }]}>{label}</Text>
      <Switch aria-label={label} {...switchProps} />
    </Row>
  );
}
