import { useTranslation } from 'react-i18next';
import { colors } from '../theme';
import { useUnreachableBridgeIds } from './useBridges';
import { useIsOnline } from './useConnection';

const APPEARANCES_BY_STATUS = {
  online: { icon: 'router-wireless', color: colors.good },
  unreachable: { icon: 'router-wireless-off', color: colors.accent },
  unknown: { icon: 'router-wireless', color: colors.textSecondary },
};

/**
 * @param {string} bridgeId A bridge of the selected site.
 * @returns {{ title: string, message: string, icon: string, color: string }} Whether it is online,
 *   which a phone that is itself offline cannot tell.
 */
export function useBridgeStatus(bridgeId) {
  const { t } = useTranslation('bridges', { keyPrefix: 'statuses' });
  const reachability = useUnreachableBridgeIds().includes(bridgeId) ? 'unreachable' : 'online';
  const status = useIsOnline() ? reachability : 'unknown';

  return {
    ...APPEARANCES_BY_STATUS[status],
    title: t(`${status}.title`),
    message: t(`${status}.message`),
  };
}
