import { openSettings } from 'expo-linking';

import type { SystemSettings } from './types';

export const deviceSystemSettings: SystemSettings = { open: () => openSettings() };
