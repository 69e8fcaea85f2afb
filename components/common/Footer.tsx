import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterPanel } from './FooterPanel';

interface FooterProps {
  children: ReactNode;
}

/** The panel that holds a screen's main action. It stays above the home indicator and the keyboard. */
export function Footer({ children }: FooterProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <FooterPanel>{children}</FooterPanel>
    </KeyboardStickyView>
  );
}
