import axios, { isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';

import type { PermissionState, PushAlert, PushGateway } from '@/services/types';

import { ActionRow } from '../components/ActionRow';
import { RowGroup } from '../components/RowGroup';
import { presentSheet } from '../components/SheetHost';
import { SystemSheet } from '../components/SystemSheet';
import { loadDevSettings, useDevSettings } from '../devSettings';

const POLL_INTERVAL_MS = 1000;

/** An item of the dev server's `GET /dev/pushes`. */
export interface RecordedPush {
  id: string;
  userId: string;
  token: string;
  title: string;
  body: string;
  restAreaId: string;
  sentAt: string;
}

function presentPermissionPrompt(): Promise<PermissionState> {
  return presentSheet<PermissionState>('undetermined', (close) => (
    <SystemSheet
      title="Allow notifications?"
      description="This stands in for the system's prompt. The test settings can change the answer later."
      closeLabel="Not now"
      onClosePress={() => close('undetermined')}
    >
      <RowGroup>
        <ActionRow icon="notifications-outline" label="Allow" onPress={() => close('granted')} />
        <ActionRow icon="notifications-off-outline" label="Don't allow" onPress={() => close('denied')} />
      </RowGroup>
    </SystemSheet>
  ));
}

// The dev server loses its pushes when it restarts, so an id alone may repeat.
function getPushKey({ id, sentAt }: RecordedPush): string {
  return `${id}@${sentAt}`;
}

async function fetchPushes(apiUrl: string): Promise<RecordedPush[]> {
  try {
    return (await axios.get<{ pushes: RecordedPush[] }>(`${apiUrl}/dev/pushes`)).data.pushes;
  } catch (error) {
    if (isAxiosError(error) && !error.response) return [];
    throw error;
  }
}

export function createFakePushGateway(apiUrl: string): PushGateway {
  const handlers = new Set<(alert: PushAlert) => void>();
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function deliverNewPushes(): Promise<void> {
    const { pushToken } = await loadDevSettings();
    if (pushToken === null) return;
    const pushes = (await fetchPushes(apiUrl)).filter((push) => push.token === pushToken);
    const { deliveredPushKeys, pushPermission } = useDevSettings.getState();
    const newPushes = pushes.filter((push) => !deliveredPushKeys.includes(getPushKey(push)));
    if (newPushes.length === 0) return;
    useDevSettings.setState({ deliveredPushKeys: pushes.map(getPushKey) });
    if (pushPermission === 'granted') {
      for (const { title, body, restAreaId } of newPushes) {
        handlers.forEach((handler) => handler({ title, body, restAreaId, isOpened: false }));
      }
    }
  }

  return {
    getPermission: async () => (await loadDevSettings()).pushPermission,
    async requestPermission() {
      if ((await loadDevSettings()).pushPermission === 'undetermined') {
        useDevSettings.setState({ pushPermission: await presentPermissionPrompt() });
      }
      return useDevSettings.getState().pushPermission;
    },
    async register() {
      const pushToken = (await loadDevSettings()).pushToken ?? `dev-push:${randomUUID()}`;
      useDevSettings.setState({ pushToken });
      return pushToken;
    },
    onReceive(handler) {
      handlers.add(handler);
      pollTimer ??= setInterval(deliverNewPushes, POLL_INTERVAL_MS);
      return () => {
        handlers.delete(handler);
        if (handlers.size === 0) {
          clearInterval(pollTimer);
          pollTimer = undefined;
        }
      };
    },
  };
}
