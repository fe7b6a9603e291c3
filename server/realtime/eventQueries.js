import { queueStatement } from '../database/query.js';

export async function listenForEvents(client) {
  await client.query('LISTEN events');
}

/** @param {string[]} payloads Each on one line. Joining them spares an array's escaping. */
export async function notifyListeners(database, payloads) {
  await queueStatement(database, `SELECT pg_notify('events', string_to_table($1, chr(10)))`, [
    payloads.join('\n'),
  ]);
}
