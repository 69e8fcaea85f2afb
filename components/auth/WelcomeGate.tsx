import type { ReactElement, ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/hooks/common/useHardwareBack';
import { useSetting } from '@/hooks/common/useSetting';

import { WelcomeScreen } from './WelcomeScreen';

interface WelcomeGateProps {
  children: ReactNode;
}

/** Covers the app until the disclaimer is accepted. The navigator stays mounted, so a link keeps its destination. */
export function WelcomeGate({ children }: WelcomeGateProps): ReactElement {
  const [hasSeenWelcome, setHasSeenWelcome] = useSetting('hasSeenWelcome');
  useHardwareBack(!hasSeenWelcome, BackHandler.exitApp);
  return (
    <>
      <View aria-hidden={!hasSeenWelcome} collapsable={false} style={styles.app}>
        {children}
      </View>
      {!hasSeenWelcome && (
        <View style={StyleSheet.absoluteFill}>
          <WelcomeScreen onAcceptPress={() => setHasSeenWelcome(true)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
