import { DEVICE_KINDS } from '@inglenook/domain/devices';
import { useTranslation } from 'react-i18next';
import { groupDevicesByAction } from '../../helpers/absencePlan';
import { MODE_APPEARANCES } from '../../helpers/deviceAppearance';
import { capitalizeText } from '../../helpers/textFormat';
import { useDevices, useDeviceStates } from '../../hooks/useDevices';
import { useFormatters } from '../../hooks/useFormatters';
import { useSchedules } from '../../hooks/useSchedules';
import { useSite } from '../../hooks/useSite';
import { colors } from '../../theme';
import Hint from '../Hint';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';

const ACTION_APPEARANCES = {
  frostProtection: MODE_APPEARANCES.frostProtection,
  lowestSetpoint: { icon: 'thermometer-low', color: colors.cool },
  off: MODE_APPEARANCES.off,
  lowSpeed: { icon: 'fan-speed-1', color: colors.good },
  unchanged: { icon: 'alert-circle-outline', color: colors.accent },
};

/** For example "4 radiators, heat pump". A kind that is split between groups is listed by name. */
function describeGroup(group, groups, t) {
  const otherDevices = groups.filter((other) => other !== group).flatMap(({ devices }) => devices);
  const text = DEVICE_KINDS.flatMap((kind) => {
    const names = group.devices.filter((device) => device.kind === kind).map(({ name }) => name);
    const isWholeKind = names.length > 0 && otherDevices.every((device) => device.kind !== kind);
    return isWholeKind ? t(`kinds.${kind}`, { count: names.length }) : names;
  }).join(', ');
  return capitalizeText(text);
}

/** What each device does during the absence that the request's `fields` describe. */
const AbsencePlan = ({ absence, fields: { returnAt, isVentilationEnabled } }) => {
  const { t } = useTranslation('absence');
  const { formatDate } = useFormatters();
  const site = useSite();
  const devices = useDevices();
  const statesByDeviceId = useDeviceStates(devices);
  const hasSchedule = useSchedules().some(({ enabled }) => enabled);
  const groups = groupDevicesByAction({ devices, statesByDeviceId, absence, isVentilationEnabled });

  return (
    <>
      <SectionTitle>{t('plan')}</SectionTitle>
      <ListGroup>
        {groups.map((group) => (
          <ListRow
            key={group.action}
            icon={ACTION_APPEARANCES[group.action].icon}
            iconColor={ACTION_APPEARANCES[group.action].color}
            title={t(`actions.${group.action}`)}
            subtitle={describeGroup(group, groups, t)}
          />
        ))}
        {groups.length === 0 && <ListRow icon="radiator-disabled" title={t('noDevices')} />}
        <ListRow
          icon="restore"
          title={t('restore')}
          subtitle={capitalizeText(formatDate(returnAt, 'longDateTime', site.timezone))}
        >
          {hasSchedule && !site.isSchedulePaused && <Hint>{t('schedulesResume')}</Hint>}
        </ListRow>
      </ListGroup>
    </>
  );
};

export default AbsencePlan;
