import type { Viewer } from '../auth/viewer.js';
import { ApiError, createNotFoundError } from '../common/errors.js';
import { refreshRestArea } from '../rest-areas/changes.js';
import { insertRestArea, updateRestAreaRecord, selectRestAreaRecords } from '../rest-areas/queries.js';
import type { RestAreaRecord } from '../rest-areas/schemas.js';
import type { Services } from '../services.js';
import { insertAuditEntry } from './audit-queries.js';

export function listAllRestAreas({ db }: Services): Promise<RestAreaRecord[]> {
  return selectRestAreaRecords(db);
}

export function createRestArea(services: Services, admin: Viewer, record: RestAreaRecord): Promise<RestAreaRecord> {
  return services.db.runTransaction(async (tx) => {
    if (!(await insertRestArea(tx, record))) {
      throw new ApiError('REST_AREA_EXISTS', `rest area ${record.id} already exists`, { field: 'id' });
    }
    await refreshRestArea(services, tx, record.id);
    await insertAuditEntry(tx, {
      actorId: admin.userId,
      action: 'createRestArea',
      targetId: record.id,
      details: record,
      createdAt: services.clock.now(),
    });
    return record;
  });
}

export function updateRestArea(services: Services, admin: Viewer, record: RestAreaRecord): Promise<RestAreaRecord> {
  return services.db.runTransaction(async (tx) => {
    if (!(await updateRestAreaRecord(tx, record))) throw createNotFoundError('rest area', record.id);
    await refreshRestArea(services, tx, record.id);
    await insertAuditEntry(tx, {
      actorId: admin.userId,
      action: 'updateRestArea',
      targetId: record.id,
      details: record,
      createdAt: services.clock.now(),
    });
    return record;
  });
}
