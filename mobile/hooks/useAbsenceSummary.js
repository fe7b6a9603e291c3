import { useTranslation } from 'react-i18next';
import { isSensor } from '../helpers/absencePlan';
import { EXCEPTION_FIELDS, getAbsencePhase, getAbsenceSeverity } from '../helpers/absenceStatus';
import { formatNames } from '../helpers/nameFormat';
import { useDevices, useGetDeviceAvailability } from './useDevices';
import { useFormatSiteTime } from './useFormatSiteTime';
import { useNow } from './useNow';

const ICONS_BY_SEVERITY = {
  normal: 'bag-suitcase-outline',
  pending: 'progress-clock',
  problem: 'alert-circle-outline',
};

const STALE_AVAILABILITIES = ['phoneOffline', 'bridgeUnreachable'];

/** `deviceCount` omits these, so "10 of 10 confirmed" alone would hide a heater that still runs. */
function listUnchangedDevices(absence, devices) {
  if (absence.status !== 'active') return [];
  return devices.filter((device) => !isSensor(device) && !(device.id in absence.deviceActions));
}

/**
 * The wording of an absence, shared by Home and the Absence screen so that they cannot disagree.
 *
 * @param {object} absence A current Absence.
 * @returns {{ title: string, message: string, icon: string, isProblem: boolean }}
 */
export function useAbsenceSummary(absence) {
  const { t } = useTranslation('absence');
  const formatSiteTime = useFormatSiteTime();
  const devices = useDevices();
  const getAvailability = useGetDeviceAvailability();
  const severity = getAbsenceSeverity(absence, useNow());

  const phase = getAbsencePhase(absence);
  const exceptionIds = EXCEPTION_FIELDS.flatMap((field) => absence[field]);
  const unchangedDevices = listUnchangedDevices(absence, devices);
  const isStale = devices.some((device) => STALE_AVAILABILITIES.includes(getAvailability(device)));
  const values = {
    context: absence.status,
    start: formatSiteTime(absence.startAt),
    return: formatSiteTime(absence.returnAt),
    names: formatNames(devices.filter(({ id }) => exceptionIds.includes(id))),
    progress: t('progress', {
      confirmedCount: absence.confirmedDeviceCount,
      count: absence.deviceCount,
    }),
  };
  const sentences = [
    t(`phases.${phase}.message`, values),
    unchangedDevices.length > 0 && t('unchangedDevices', { names: formatNames(unchangedDevices) }),
    isStale && t('lastKnownStatus'),
  ];

  return {
    title: t(`phases.${phase}.title`, values),
    message: sentences.filter(Boolean).join(' '),
    icon: ICONS_BY_SEVERITY[severity],
    isProblem: severity === 'problem',
  };
}
