import { createNotFoundError } from '../common/errors.js';
import type { Services } from '../services.js';
import type { RestArea } from './schemas.js';

/** Returns the rest area whether it is active or not. */
export async function getRestArea({ restAreaCache }: Services, restAreaId: string): Promise<RestArea> {
  const restArea = (await restAreaCache.getSnapshot()).restAreasById.get(restAreaId);
  if (!restArea) throw createNotFoundError('rest area', restAreaId);
  return restArea;
}
