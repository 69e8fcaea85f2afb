import Ionicons from '@expo/vector-icons/Ionicons';
import { randomUUID } from 'expo-crypto';
import { StyleSheet, Text, View } from 'react-native';

import type { RewardAdResult, RewardAds } from '@/services/types';

import { ActionRow } from '../components/ActionRow';
import { RowGroup } from '../components/RowGroup';
import { presentSheet } from '../components/SheetHost';
import { SystemSheet } from '../components/SystemSheet';
import { AD_COLORS } from '../components/useSystemColors';
import { loadDevSettings, useDevSettings } from '../devSettings';

function presentAd(userId: string): Promise<RewardAdResult> {
  return presentSheet<RewardAdResult>({ type: 'cancelled' }, (close) => (
    <SystemSheet
      title="Test reward ad"
      description="This stands in for a video ad. Choose how it ends."
      closeLabel="Skip"
      onClosePress={() => close({ type: 'cancelled' })}
    >
      <View style={styles.video}>
        <Ionicons aria-hidden name="car-sport" size={56} color={AD_COLORS.foreground} />
        <Text style={styles.caption}>Your ad could be here</Text>
      </View>
      <RowGroup>
        <ActionRow
          icon="checkmark-circle-outline"
          label="Watch to the end"
          onPress={() => close({ type: 'rewarded', rewardToken: `dev-reward:${userId}:${randomUUID()}` })}
        />
        <ActionRow icon="close-circle-outline" label="Fail the playback" onPress={() => close({ type: 'failed' })} />
      </RowGroup>
    </SystemSheet>
  ));
}

export function createFakeRewardAds(): RewardAds {
  let loadedUserId: string | null = null;
  return {
    get isAvailable() {
      return useDevSettings.getState().hasAdVendor;
    },
    async load(userId) {
      const { hasAdVendor, hasRewardAd } = await loadDevSettings();
      loadedUserId = hasAdVendor && hasRewardAd ? userId : null;
      return loadedUserId !== null;
    },
    async show() {
      const userId = loadedUserId;
      loadedUserId = null;
      return userId === null ? { type: 'failed' } : presentAd(userId);
    },
  };
}

const styles = StyleSheet.create({
  video: { alignItems: 'center', gap: 8, paddingVertical: 44, borderRadius: 12, backgroundColor: AD_COLORS.background },
  caption: { color: AD_COLORS.foreground, fontSize: 17, fontWeight: '700' },
});
