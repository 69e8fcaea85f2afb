import { createNotFoundError } from '../common/errors.js';
import type { Services } from '../services.js';
import type { RestArea } from './schemas.js';

/** Returns the rest area whether it is active or not. */
export async function getRestArea({ restAreaCache }: Services, restAreaId: string): Promise<RestArea> {
  const restArea = (await restAreaCache.getSnapshot()).restAreasById.get(restAreaId);
  if (!restArea) throw createNotFoundError('rest area', restAreaId);
  return restArea;
}

export async function assertRestAreaExists(services: Services, restAreaId: string): Promise<void> {
  await getRestArea(services, restAreaId);
}

/** Returns the serialized response body, which is the same for every viewer. */
export async function getRestAreaListJson({ restAreaCache }: Services): Promise<Uint8Array<ArrayBuffer>> {
  return (await restAreaCache.getSnapshot()).listJson;
}
