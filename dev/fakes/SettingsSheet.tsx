import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { deviceSystemSettings } from '@/services/systemSettings';

import { ActionRow } from '../components/ActionRow';
import { RowGroup } from '../components/RowGroup';
import { SwitchRow } from '../components/SwitchRow';
import { SystemSheet } from '../components/SystemSheet';
import { useDevSettings } from '../devSettings';

const VENDOR_SWITCHES = [
  { key: 'isStoreAvailable', icon: 'card-outline', label: 'Store available' },
  { key: 'hasAdVendor', icon: 'megaphone-outline', label: 'Ad vendor available' },
  { key: 'hasRewardAd', icon: 'play-circle-outline', label: 'Reward ad loads' },
  { key: 'hasBannerAd', icon: 'image-outline', label: 'Banner ad loads' },
] as const;

interface SettingsSheetProps {
  onClose: () => void;
}

export function SettingsSheet({ onClose }: SettingsSheetProps): ReactElement {
  const settings = useDevSettings();
  return (
    <SystemSheet
      title="Test settings"
      description="This stands in for the system settings, and controls the test store and the test ads."
      closeLabel="Done"
      onClosePress={onClose}
    >
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          label="Allow notifications"
          value={settings.pushPermission === 'granted'}
          onValueChange={(isAllowed) => useDevSettings.setState({ pushPermission: isAllowed ? 'granted' : 'denied' })}
        />
        {Platform.OS !== 'web' && (
          <ActionRow icon="open-outline" label="Camera and location" onPress={deviceSystemSettings.open} />
        )}
      </RowGroup>
      <RowGroup>
        {VENDOR_SWITCHES.map(({ key, icon, label }) => (
          <SwitchRow
            key={key}
            icon={icon}
            label={label}
            value={settings[key]}
            onValueChange={(value) => useDevSettings.setState({ [key]: value })}
          />
        ))}
      </RowGroup>
    </SystemSheet>
  );
}
