import { createSocketPushGateway } from '../../mobile/services/socketPushGateway';
import { useSiteStore } from '../../mobile/stores/siteStore';
import { buildPushScript, PushFake } from '../pushFake';

const SCRIPT_INTERVAL_MS = 5000;

function startScriptedGateway() {
  const pushFake = new PushFake();
  let emittedCount = 0;

  const timer = setInterval(() => {
    const snapshot = useSiteStore.getState();
    if (snapshot.rooms.length === 0 || snapshot.devices.length === 0) return;
    const notifications = Object.values(buildPushScript(snapshot));
    pushFake.emitMessage(notifications[emittedCount]);
    emittedCount += 1;
    if (emittedCount === notifications.length) clearInterval(timer);
  }, SCRIPT_INTERVAL_MS);

  return pushFake;
}

/** With `?pushFake` in the preview's URL, the script plays once in place of the server's pushes. */
export function createPushGateway() {
  const isScripted = new URLSearchParams(window.location.search).has('pushFake');
  return isScripted ? startScriptedGateway() : createSocketPushGateway();
}
