import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefusal } from '../testing/assertions.js';
import { addRoom, createHome, getSnapshot } from '../testing/factories.js';
import { repeatConcurrently } from '../testing/repeat.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

async function createThreeRooms() {
  const home = await createHome(server);
  const attic = await addRoom(home, 'Attic');
  await addRoom(home, 'Bedroom');
  const cellar = await addRoom(home, 'Cellar');
  return { home, attic, cellar };
}

async function listRoomOrders(home) {
  const { rooms } = await getSnapshot(home);
  return rooms.map(({ order, name }) => `${order} ${name}`);
}

test('adds each room at the end', async () => {
  const { home } = await createThreeRooms();

  assert.deepEqual(await listRoomOrders(home), ['0 Attic', '1 Bedroom', '2 Cellar']);
});

test('moves a room towards the end', async () => {
  const { home, attic } = await createThreeRooms();

  await home.api.patch(`/rooms/${attic.id}`, { order: 2 });

  assert.deepEqual(await listRoomOrders(home), ['0 Bedroom', '1 Cellar', '2 Attic']);
});

test('moves a room towards the start', async () => {
  const { home, cellar } = await createThreeRooms();

  await home.api.patch(`/rooms/${cellar.id}`, { order: 0 });

  assert.deepEqual(await listRoomOrders(home), ['0 Cellar', '1 Attic', '2 Bedroom']);
});

test('renames a room without moving it', async () => {
  const { home, attic } = await createThreeRooms();

  await home.api.patch(`/rooms/${attic.id}`, { name: "Zoé's room" });

  assert.deepEqual(await listRoomOrders(home), ["0 Zoé's room", '1 Bedroom', '2 Cellar']);
});

test('closes the gap that a deleted room leaves', async () => {
  const { home, attic } = await createThreeRooms();

  await home.api.delete(`/rooms/${attic.id}`);

  assert.deepEqual(await listRoomOrders(home), ['0 Bedroom', '1 Cellar']);
});

test('unassigns the devices of a deleted room', async () => {
  const home = await createHome(server);
  const room = await addRoom(home, 'Kitchen', [home.devices.radiator]);

  await home.api.delete(`/rooms/${room.id}`);

  assert.equal((await getSnapshot(home)).devices[0].roomId, null);
});

test('rejects a name of 31 characters', async () => {
  const { api, siteId } = await createHome(server);

  const reply = await api.post(`/sites/${siteId}/rooms`, { name: 'x'.repeat(31) });

  assertRefusal(reply, 400, 'validationFailed');
});

test('refuses the 101st of simultaneous rooms', async () => {
  const { api, siteId } = await createHome(server);

  const replies = await repeatConcurrently(101, () =>
    api.post(`/sites/${siteId}/rooms`, { name: 'Room' }),
  );

  assert.deepEqual(
    replies.flatMap(({ body }) => body.error ?? []),
    [{ code: 'limitExceeded', message: 'the limit is 100 rooms per site' }],
  );
});
