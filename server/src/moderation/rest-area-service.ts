import type { Viewer } from '../auth/viewer.js';
import { ApiError, createNotFoundError } from '../common/errors.js';
import type { Transaction } from '../db/database.js';
import { refreshRestArea } from '../rest-areas/changes.js';
import { insertRestArea, updateRestAreaRecord, selectRestAreaRecords } from '../rest-areas/queries.js';
import type { RestAreaRecord } from '../rest-areas/schemas.js';
import type { Services } from '../services.js';
import { insertAuditEntry } from './audit-queries.js';

async function recordEdit(
  services: Services,
  tx: Transaction,
  admin: Viewer,
  action: 'createRestArea' | 'updateRestArea',
  record: RestAreaRecord,
): Promise<void> {
  await refreshRestArea(services, tx, record.id);
  const createdAt = services.clock.now();
  await insertAuditEntry(tx, { actorId: admin.userId, action, targetId: record.id, details: record, createdAt });
}

export function listAllRestAreas({ db }: Services): Promise<RestAreaRecord[]> {
  return selectRestAreaRecords(db);
}

export function createRestArea(services: Services, admin: Viewer, record: RestAreaRecord): Promise<RestAreaRecord> {
  return services.db.runTransaction(async (tx) => {
    if (!(await insertRestArea(tx, record))) {
      throw new ApiError('REST_AREA_EXISTS', `rest area ${record.id} already exists`, { field: 'id' });
    }
    await recordEdit(services, tx, admin, 'createRestArea', record);
    return record;
  });
}

export function updateRestArea(services: Services, admin: Viewer, record: RestAreaRecord): Promise<RestAreaRecord> {
  return services.db.runTransaction(async (tx) => {
    if (!(await updateRestAreaRecord(tx, record))) throw createNotFoundError('rest area', record.id);
    await recordEdit(services, tx, admin, 'updateRestArea', record);
    return record;
  });
}
