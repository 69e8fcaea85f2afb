import { randomUUID } from 'expo-crypto';

import type { Billing, PurchaseResult } from '@/services/types';

import { ActionRow } from '../components/ActionRow';
import { RowGroup } from '../components/RowGroup';
import { presentSheet } from '../components/SheetHost';
import { SystemSheet } from '../components/SystemSheet';
import { loadDevSettings, useDevSettings } from '../devSettings';

const FORMATTED_PRICE = '¥300';

function presentStoreSheet(): Promise<PurchaseResult> {
  return presentSheet<PurchaseResult>({ type: 'cancelled' }, (close) => (
    <SystemSheet
      title="Test store"
      description={`Aiteru Premium, ${FORMATTED_PRICE} a month. This stands in for the store, and charges nothing.`}
      closeLabel="Cancel"
      onClosePress={() => close({ type: 'cancelled' })}
    >
      <RowGroup>
        <ActionRow
          icon="checkmark-circle-outline"
          label="Confirm the purchase"
          detail={FORMATTED_PRICE}
          onPress={() => close({ type: 'purchased', receipt: `dev-receipt:${randomUUID()}` })}
        />
        <ActionRow icon="close-circle-outline" label="Fail the payment" onPress={() => close({ type: 'failed' })} />
      </RowGroup>
    </SystemSheet>
  ));
}

export const fakeBilling: Billing = {
  async getOffer() {
    return (await loadDevSettings()).isStoreAvailable ? { formattedPrice: FORMATTED_PRICE } : null;
  },
  async purchase() {
    if (!(await loadDevSettings()).isStoreAvailable) return { type: 'unavailable' };
    const result = await presentStoreSheet();
    if (result.type === 'purchased') {
      useDevSettings.setState({ receipt: result.receipt });
    }
    return result;
  },
  async restore() {
    const { isStoreAvailable, receipt } = await loadDevSettings();
    if (!isStoreAvailable) return { type: 'unavailable' };
    return receipt ? { type: 'restored', receipt } : { type: 'notFound' };
  },
};
