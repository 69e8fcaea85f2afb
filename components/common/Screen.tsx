import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/common/useTheme';

import { OfflineBar } from './OfflineBar';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
}

/** The frame of a screen: its header, the offline bar, then the content. */
export function Screen({ header, children }: ScreenProps): ReactElement {
  return (
    <View style={useStyles().screen}>
      {header}
      <OfflineBar />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
