import {
  FROST_RISK_BELOW_C,
  HOT_WATER_LOW_BELOW_PCT,
  POOR_AIR_ABOVE_INDEX,
} from '@inglenook/domain/notifications';
import { useTranslation } from 'react-i18next';
import { NOTIFICATION_ICONS } from '../../helpers/notificationContent';
import { useAccount, useUpdateAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnection';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import SwitchRow from '../SwitchRow';

const NotificationSwitch = ({ kind }) => {
  const { t } = useTranslation('notifications');
  const { formatSetpoint, formatPercent } = useFormatters();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { showError } = useDialogs();
  const { mutateAsync: updateAccount, isPending } = useUpdateAccount();

  const thresholds = {
    temperature: formatSetpoint(FROST_RISK_BELOW_C, { hasUnit: true }),
    percentage: formatPercent(HOT_WATER_LOW_BELOW_PCT),
    airQualityIndex: POOR_AIR_ABOVE_INDEX,
  };

  return (
    <SwitchRow
      icon={NOTIFICATION_ICONS[kind]}
      title={t(`kinds.${kind}.title`)}
      subtitle={t(`kinds.${kind}.hint`, thresholds)}
      value={account?.notificationPreferences[kind]}
      isDisabled={!isOnline || isPending}
      onChange={(isEnabled) =>
        updateAccount({ notificationPreferences: { [kind]: isEnabled } }).catch(showError)
      }
    />
  );
};

export default NotificationSwitch;
