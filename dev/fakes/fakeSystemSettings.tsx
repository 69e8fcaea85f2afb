import { Platform } from 'react-native';

import type { SystemSettings } from '@/services/types';

import { presentSheet } from '../components/SheetHost';

import { SettingsSheet } from './SettingsSheet';

export const fakeSystemSettings: SystemSettings = {
  async open() {
    await presentSheet<void>(undefined, (close) => <SettingsSheet onClose={() => close()} />);
    if (Platform.OS === 'web') {
      // AppState reports this event as a return to the foreground, as after a visit to the real settings.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  },
};
