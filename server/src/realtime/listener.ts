import pg from 'pg';
import type { Logger } from '../common/logger.js';
import { EVENT_CHANNEL, type ChangeEvent } from './events.js';

const RECONNECT_DELAY_MS = 500;

interface ListenerOptions {
  databaseUrl: string;
  timeoutMs: number;
  logger: Logger;
  onEvent(event: ChangeEvent): void;
  onDisconnect(): void;
  /** The events since `onDisconnect` are lost. If this rejects, the listener connects again. */
  onReconnect(): Promise<void>;
}

interface Listener {
  /** Reconnects, calling `onDisconnect` and `onReconnect`. For a caller that has failed to handle an event. */
  reset(cause: unknown): void;
  stop(): Promise<void>;
}

/** Holds the LISTEN connection of this process. Rejects if the first attempt to connect fails. */
export async function startListener(options: ListenerOptions): Promise<Listener> {
  const { databaseUrl, timeoutMs, logger } = options;
  let currentClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function resetConnection(client: pg.Client | undefined, cause: unknown): void {
    if (!client || client !== currentClient) return;
    currentClient = undefined;
    logger.warn({ err: cause }, 'event listener disconnected');
    options.onDisconnect();
    void client.end();
    reconnectTimer = setTimeout(() => void reconnectClient(), RECONNECT_DELAY_MS);
  }

  function createClient(): pg.Client {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'aiteru-listener',
      connectionTimeoutMillis: timeoutMs,
      query_timeout: timeoutMs,
    });
    client.on('error', (error) => resetConnection(client, error));
    client.on('notification', ({ payload = '' }) => options.onEvent(JSON.parse(payload) as ChangeEvent));
    currentClient = client;
    return client;
  }

  async function subscribeToEvents(client: pg.Client): Promise<void> {
    await client.connect();
    await client.query(`LISTEN ${EVENT_CHANNEL}`);
  }

  async function reconnectClient(): Promise<void> {
    const client = createClient();
    try {
      await subscribeToEvents(client);
      await options.onReconnect();
      logger.info('event listener reconnected');
    } catch (error) {
      resetConnection(client, error);
    }
  }

  await subscribeToEvents(createClient());
  // A half-open connection emits no error, so the listener probes it.
  const heartbeatTimer = setInterval(() => {
    const client = currentClient;
    client?.query('SELECT 1').catch((error: unknown) => resetConnection(client, error));
  }, timeoutMs / 2);

  return {
    reset: (cause) => resetConnection(currentClient, cause),
    async stop() {
      clearInterval(heartbeatTimer);
      clearTimeout(reconnectTimer);
      const client = currentClient;
      currentClient = undefined;
      await client?.end();
    },
  };
}
