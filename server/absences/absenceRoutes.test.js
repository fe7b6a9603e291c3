import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { assertRefusal } from '../testing/assertions.js';
import { signInAccount } from '../testing/factories.js';
import { createPlanningHome } from '../testing/planningHome.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

function postAbsence(home, body) {
  return home.api.post(`/sites/${home.siteId}/absences`, body);
}

describe('POST /sites/:siteId/absences', () => {
  test('answers 201 with a scheduled absence for a future startAt', async () => {
    const home = await createPlanningHome(server);

    const { status, body } = await postAbsence(home, {
      startAt: home.getTime(8),
      returnAt: home.getTime(18),
    });

    assert.equal(status, 201);
    assert.deepEqual(body, {
      id: body.id,
      siteId: home.siteId,
      startAt: home.getTime(8),
      returnAt: home.getTime(18),
      isVentilationEnabled: false,
      isPreheatEnabled: false,
      status: 'scheduled',
      startedAt: null,
      endedAt: null,
      revision: 1,
      deviceActions: { [home.devices.radiator.id]: 'frostProtection' },
      priorModes: {},
      deviceCount: 1,
      confirmedDeviceCount: 0,
      unconfirmedDeviceIds: [],
      notFollowingDeviceIds: [],
      changedFromAppDeviceIds: [],
      isChangeUndelivered: false,
      preheatStarts: [],
    });
  });

  test('answers with an active and still unconfirmed absence without startAt', async () => {
    const home = await createPlanningHome(server);

    const absence = await home.createAbsence();

    assert.equal(absence.status, 'active');
    assert.deepEqual(absence.unconfirmedDeviceIds, [home.devices.radiator.id]);
  });

  test('takes a past startAt for now', async () => {
    const home = await createPlanningHome(server);

    const absence = await home.createAbsence({ startHours: -5 });

    assert.equal(absence.startAt, home.getTime(0));
  });

  test('rejects returnAt earlier than startAt', async () => {
    const home = await createPlanningHome(server);

    const reply = await postAbsence(home, { startAt: home.getTime(8), returnAt: home.getTime(7) });

    assertRefusal(reply, 400, 'validationFailed');
    assert.match(reply.body.error.message, /^returnAt must be after startAt/);
  });

  test('rejects a returnAt that is no instant', async () => {
    const home = await createPlanningHome(server);

    assertRefusal(await postAbsence(home, { returnAt: 'soon' }), 400, 'validationFailed');
  });

  test('creates one absence from two simultaneous requests', async () => {
    const home = await createPlanningHome(server);
    const body = { returnAt: home.getTime(18) };

    const replies = await Promise.all([postAbsence(home, body), postAbsence(home, body)]);

    const [creation, refusal] = replies.toSorted((a, b) => a.status - b.status);
    assert.equal(creation.status, 201);
    assertRefusal(refusal, 409, 'absenceExists');
  });

  test('accepts a new absence as soon as the last one has reached returnAt', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ returnHours: 18 });
    server.clock.setNow(home.getTime(18));

    const { status } = await postAbsence(home, { returnAt: home.getTime(20) });

    assert.equal(status, 201);
  });

  test('accepts a site without devices', async () => {
    const home = await createPlanningHome(server, []);

    assert.equal((await home.createAbsence()).deviceCount, 0);
  });
});

describe('PATCH /absences/:absenceId', () => {
  test('does not start at the earlier startAt of a postponed absence', async () => {
    const home = await createPlanningHome(server);
    const absence = await home.createAbsence({ startHours: 8 });

    await home.editAbsence(absence, { startAt: home.getTime(10) });
    await home.advanceTo(9);

    assert.deepEqual(home.listCommands(), []);
  });

  test('starts a scheduled absence when startAt becomes null', async () => {
    const home = await createPlanningHome(server);
    const absence = await home.createAbsence({ startHours: 8 });

    await home.editAbsence(absence, { startAt: null });

    assert.equal(home.getMode('radiator'), 'frostProtection');
  });

  test('keeps the options that the body leaves out', async () => {
    const home = await createPlanningHome(server);
    const absence = await home.createAbsence({ startHours: 8, isVentilationEnabled: true });

    const edited = await home.editAbsence(absence, { returnAt: home.getTime(20) });

    assert.equal(edited.isVentilationEnabled, true);
  });

  test('changes the action on ventilation while scheduled', async () => {
    const home = await createPlanningHome(server, [{ kind: 'ventilation' }]);
    const absence = await home.createAbsence({ startHours: 8 });

    await home.editAbsence(absence, { isVentilationEnabled: true });
    await home.advanceTo(8);

    assert.deepEqual(home.listCommands(), ['ventilation 1']);
  });

  test('extends an active absence', async () => {
    const home = await createPlanningHome(server);
    const absence = await home.createAbsence({ returnHours: 18 });

    await home.editAbsence(absence, { startAt: absence.startAt, returnAt: home.getTime(20) });
    await home.advanceTo(19);

    assert.equal(home.getMode('radiator'), 'frostProtection');
  });

  for (const [description, buildChanges] of [
    ['a future startAt', (home) => ({ startAt: home.getTime(5) })],
    ['a past returnAt', (home) => ({ returnAt: home.getTime(1) })],
    ['another isVentilationEnabled', () => ({ isVentilationEnabled: true })],
  ]) {
    test(`rejects ${description} for an active absence`, async () => {
      const home = await createPlanningHome(server);
      const absence = await home.createAbsence();
      await home.advanceTo(2);

      const reply = await home.api.patch(`/absences/${absence.id}`, buildChanges(home));

      assertRefusal(reply, 400, 'validationFailed');
    });
  }

  test('refuses to change an ended absence', async () => {
    const home = await createPlanningHome(server);
    const absence = await home.createAbsence({ returnHours: 18 });
    await home.advanceTo(18);

    const reply = await home.api.patch(`/absences/${absence.id}`, { returnAt: home.getTime(20) });

    assertRefusal(reply, 409, 'absenceClosed');
  });
});

describe('POST /absences/:absenceId/cancel', () => {
  test('restores the prior modes of an active absence', async () => {
    const home = await createPlanningHome(server);
    const absence = await home.createAbsence();

    const cancelled = await home.cancelAbsence(absence);

    assert.equal(cancelled.status, 'cancelled');
    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator comfort']);
  });

  test('sends no command for a scheduled absence', async () => {
    const home = await createPlanningHome(server);
    const absence = await home.createAbsence({ startHours: 8 });

    await home.cancelAbsence(absence);
    await home.advanceTo(19);

    assert.deepEqual(home.listCommands(), []);
  });

  test('restores once when the request is repeated', async () => {
    const home = await createPlanningHome(server);
    const absence = await home.createAbsence();
    await home.cancelAbsence(absence);

    await home.cancelAbsence(absence);

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator comfort']);
  });

  test('leaves a newer absence alone', async () => {
    const home = await createPlanningHome(server);
    const firstAbsence = await home.createAbsence();
    await home.cancelAbsence(firstAbsence);
    await home.createAbsence();

    await home.cancelAbsence(firstAbsence);

    assert.equal((await home.getAbsence()).status, 'active');
  });
});

describe("another account's absence", () => {
  test('answers 404 on every route', async () => {
    const home = await createPlanningHome(server);
    const absence = await home.createAbsence();
    const { api } = await signInAccount(server);
    const body = { returnAt: home.getTime(20) };

    const replies = [
      await api.post(`/sites/${home.siteId}/absences`, body),
      await api.patch(`/absences/${absence.id}`, body),
      await api.post(`/absences/${absence.id}/cancel`),
    ];

    for (const reply of replies) assertRefusal(reply, 404, 'notFound');
  });
});
