import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterPanel } from '@/components/common/FooterPanel';

interface ConversationLayoutProps {
  children: ReactNode;
  composer: ReactNode;
}

/** A list above a composer, as a direct child of `Screen`. The keyboard shrinks the list, so it covers no message. */
export function ConversationLayout({ children, composer }: ConversationLayoutProps): ReactElement {
  // The keyboard covers the bottom safe area, for which the panel has padding already.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.layout}>
      <View style={styles.list}>{children}</View>
      <FooterPanel>{composer}</FooterPanel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // A composer that is taller than the space above the keyboard overflows at the top, so Send stays reachable.
  layout: { flex: 1, justifyContent: 'flex-end' },
  list: { flex: 1 },
});
