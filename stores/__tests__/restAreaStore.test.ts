import { createFullRestArea, createRestArea, getMinutesAgo } from '@/testing/fixtures';
import { createTestRuntime, stubApi } from '@/testing/runtime';

it('keeps an event that is newer than the response that follows it', async () => {
  const runtime = createTestRuntime();
  stubApi(runtime, 'listRestAreas', { restAreas: [createRestArea({ derivedAt: getMinutesAgo(1) })] });

  runtime.restAreaStore.getState().applyUpdate(createFullRestArea(0));
  await runtime.restAreaStore.getState().loadRestAreas();

  expect(runtime.restAreaStore.getState().restAreas).toMatchObject([{ status: 'full' }]);
});

it('ignores an event that is older than the stored copy', () => {
  const { restAreaStore } = createTestRuntime({ restAreas: [createFullRestArea(0)] });

  restAreaStore.getState().applyUpdate(createRestArea({ derivedAt: getMinutesAgo(1) }));

  expect(restAreaStore.getState().restAreas).toMatchObject([{ status: 'full' }]);
});

it('replaces a cached copy with the first response, whatever its timestamp', async () => {
  const runtime = createTestRuntime({ restAreas: [createFullRestArea(0, { derivedAt: getMinutesAgo(-60) })] });
  stubApi(runtime, 'listRestAreas', { restAreas: [createRestArea()] });

  await runtime.restAreaStore.getState().loadRestAreas();

  expect(runtime.restAreaStore.getState().restAreas).toMatchObject([{ status: 'unknown' }]);
});

it('removes a deactivated rest area', () => {
  const { restAreaStore } = createTestRuntime({ restAreas: [createRestArea()] });

  restAreaStore.getState().applyUpdate(createRestArea({ active: false }));

  expect(restAreaStore.getState().restAreas).toEqual([]);
});
