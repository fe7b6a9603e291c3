import { useTranslation } from 'react-i18next';
import { EXCEPTION_FIELDS } from '../../helpers/absenceStatus';
import { useAbsence } from '../../hooks/useAbsence';
import { useUnreachableBridgeIds } from '../../hooks/useBridges';
import { useIsOnline } from '../../hooks/useConnection';
import Card from '../Card';
import AbsenceCard from './AbsenceCard';
import DeviceExceptions from './DeviceExceptions';
import StatusHeading from './StatusHeading';

/** The site's current absence, and every device that is not as it asks. */
const AbsenceStatus = ({ isSaveConfirmation }) => {
  const { t } = useTranslation('absence');
  const absence = useAbsence();
  const isOnline = useIsOnline();
  const unreachableBridgeIds = useUnreachableBridgeIds();

  if (!absence) {
    const isSiteReachable = isOnline && unreachableBridgeIds.length === 0;
    return (
      <Card>
        <StatusHeading
          icon="home-heart"
          title={t('none.title')}
          message={isSiteReachable && t('none.message')}
        />
      </Card>
    );
  }

  return (
    <>
      <AbsenceCard absence={absence} isSaveConfirmation={isSaveConfirmation} />
      {EXCEPTION_FIELDS.map((field) => (
        <DeviceExceptions
          key={field}
          title={t(`exceptions.${field}.title`)}
          hint={t(`exceptions.${field}.hint`)}
          deviceIds={absence[field]}
        />
      ))}
    </>
  );
};

export default AbsenceStatus;
