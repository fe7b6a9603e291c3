import { sortBy } from 'es-toolkit';
import { runTransaction } from '../database/transaction.js';
import { requireFound } from '../http/apiError.js';
import { planSite } from '../planning/planningService.js';
import { learnSiteWarmUps } from '../planning/warmUpService.js';
import { publishSiteChange } from '../realtime/events.js';
import { requireLockedRoom } from '../rooms/roomAccess.js';
import { findAccountSchedule, upsertSchedule } from './scheduleQueries.js';

export async function getSchedule({ pool }, { accountId, roomId }) {
  return requireFound(await findAccountSchedule(pool, accountId, roomId), `room ${roomId}`);
}

export function saveSchedule({ pool, clock }, { accountId, roomId, schedule }) {
  const transitions = sortBy(schedule.transitions, ['weekday', 'time']);
  return runTransaction(pool, async (transaction) => {
    const { siteId } = await requireLockedRoom(transaction, accountId, roomId);
    const now = clock.getNow();
    await upsertSchedule(transaction, roomId, { ...schedule, transitions });
    if (schedule.isEarlyStartEnabled) await learnSiteWarmUps(transaction, siteId, now);
    await planSite(transaction, siteId, now);
    await publishSiteChange(transaction, siteId);
    return findAccountSchedule(transaction, accountId, roomId);
  });
}
