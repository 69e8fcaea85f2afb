import type { Transaction } from '../db/database.js';

interface AuditEntry {
  /** null for a server command. */
  actorId: string | null;
  action:
    | 'dismissReports'
    | 'removeContent'
    | 'restrictUser'
    | 'liftRestriction'
    | 'createRestArea'
    | 'updateRestArea'
    | 'changeRole';
  targetId: string;
  details?: object;
  createdAt: Date;
}

export async function insertAuditEntry(
  tx: Transaction,
  { actorId, action, targetId, details = {}, createdAt }: AuditEntry,
): Promise<void> {
  await tx.query(
    'INSERT INTO audit_log (actor_id, action, target_id, details, created_at) VALUES ($1, $2, $3, $4, $5)',
    [actorId, action, targetId, JSON.stringify(details), createdAt],
  );
}
