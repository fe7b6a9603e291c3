import { formatBridgeId } from '@inglenook/domain/bridges';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

const STEP_ICONS = {
  waiting: { icon: 'circle-outline', iconColor: colors.textSecondary },
  updating: { icon: 'progress-download', iconColor: colors.accent },
  failed: { icon: 'alert-circle', iconColor: colors.error },
  done: { icon: 'check-circle', iconColor: colors.good },
};

const UpdateSteps = ({ bridge, phase }) => {
  const { t } = useTranslation('pairing', { keyPrefix: 'update' });
  const versions = {
    currentVersion: bridge.firmwareVersion,
    targetVersion: bridge.updateVersion ?? bridge.minVersion,
  };

  return (
    <ListGroup>
      <ListRow {...STEP_ICONS.done} title={t('bridgeFound')} subtitle={formatBridgeId(bridge.id)} />
      <ListRow
        {...STEP_ICONS[phase]}
        title={t(`${phase}.step`)}
        subtitle={t(`${phase}.versions`, versions)}
      />
      <ListRow {...STEP_ICONS.waiting} title={t('findDevices')} />
    </ListGroup>
  );
};

export default UpdateSteps;
