import type { ServerClient } from './serverClient';

/** Another member reports a closure, and every alert that it causes is sent before this resolves. */
export async function reportClosure(server: ServerClient, restAreaId: string) {
  await (await server.signIn('Kenta')).createStatusPost(restAreaId, { openState: 'closed' });
  await server.runJob('send-alerts');
}
