import { createRestArea } from '@/testing/fixtures';
import { createTestRuntime, stubApi } from '@/testing/runtime';
import { stubSocket } from '@/testing/socket';

import { startServerSync } from '../serverSync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startConnectedSync(runtime) {
  const { receiveEvent } = stubSocket(runtime);
  startServerSync(runtime);
  await receiveEvent('sync:required');
}

it('loads the list again after a request that failed while the socket stayed connected', async () => {
  const runtime = createTestRuntime({ restAreas: [createRestArea({ status: 'open' })] });
  await startConnectedSync(runtime);
  stubApi(runtime, 'listRestAreas', { restAreas: [createRestArea({ status: 'closed' })] });

  await jest.advanceTimersByTimeAsync(4000);

  expect(runtime.restAreaStore.getState().restAreas).toMatchObject([{ status: 'closed' }]);
});

it('does not repeat a sync that succeeded', async () => {
  const runtime = createTestRuntime();
  const listRestAreas = stubApi(runtime, 'listRestAreas', { restAreas: [] });
  await startConnectedSync(runtime);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(listRestAreas).toHaveBeenCalledTimes(1);
});

it('stops retrying once the socket has disconnected', async () => {
  const runtime = createTestRuntime();
  await startConnectedSync(runtime);
  runtime.socket.connected = false;

  await jest.advanceTimersByTimeAsync(120_000);

  expect(runtime.api.listRestAreas).toHaveBeenCalledTimes(2);
});
