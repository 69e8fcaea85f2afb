import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's Back calls `onBackPress` instead of navigating. */
export function useHardwareBack(isEnabled: boolean, onBackPress: () => void): void {
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBackPress]);
}
