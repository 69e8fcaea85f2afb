import type { Role } from '../users/schemas.js';

/** The signed-in member behind a request or a socket. Guests are `null`. */
export interface Viewer {
  userId: string;
  sessionId: string;
  role: Role;
}
