import { isAbsenceCurrent } from '@inglenook/domain/absences';
import { cancelAbsence, createAbsence, updateAbsence } from '../api/absenceApi';
import { applySiteEvent, getSelectedSiteId, useSiteStore } from '../stores/siteStore';
import { useSiteMutation } from './useSiteMutation';

// A reply can be older than an event that overtook it, so both pass the same revision check.
function storeAbsence(absence) {
  applySiteEvent({ type: 'absenceStatus', payload: absence });
}

/** @returns {object | null} The open absence, else a closed one that the home has yet to confirm. */
export function useAbsence() {
  return useSiteStore(({ absence }) => (isAbsenceCurrent(absence) ? absence : null));
}

/**
 * `mutate` takes the request's fields.
 *
 * @param {string | undefined} absenceId Undefined creates an absence on the selected site.
 * @param {() => void} onSaved Called even if the caller has unmounted.
 */
export function useSaveAbsence(absenceId, onSaved) {
  return useSiteMutation(async (fields) => {
    const absence = absenceId
      ? await updateAbsence({ absenceId, ...fields })
      : await createAbsence({ siteId: getSelectedSiteId(), ...fields });
    storeAbsence(absence);
    onSaved();
  });
}

/** `mutate` takes the absence ID. */
export function useCancelAbsence() {
  return useSiteMutation(async (absenceId) => storeAbsence(await cancelAbsence(absenceId)));
}
