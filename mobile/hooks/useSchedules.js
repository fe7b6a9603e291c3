import { isSchedulableDevice } from '@inglenook/domain/schedules';
import { saveSchedule } from '../api/scheduleApi';
import { useSiteStore } from '../stores/siteStore';
import { useDevices } from './useDevices';
import { useSiteMutation } from './useSiteMutation';

/** @returns {object[]} The selected site's saved Schedule records. */
export function useSchedules() {
  return useSiteStore((state) => state.schedules);
}

/** @returns {object | null} Null until the room has a schedule with a transition. */
export function useRoomSchedule(roomId) {
  return (
    useSchedules().find(
      (schedule) => schedule.roomId === roomId && schedule.transitions.length > 0,
    ) ?? null
  );
}

/** @returns {object[]} The site's devices that a schedule acts on while they heat. */
export function useSchedulableDevices() {
  return useDevices().filter(isSchedulableDevice);
}

/** `mutate` takes `{ roomIds, schedule }`, and is safe to repeat after a partial failure. */
export function useSaveSchedule() {
  return useSiteMutation(async ({ roomIds, schedule }) => {
    // One at a time, because each request locks the site.
    for (const roomId of roomIds) await saveSchedule({ roomId, ...schedule });
  });
}
