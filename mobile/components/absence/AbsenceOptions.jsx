import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useConnection';
import { useDevices } from '../../hooks/useDevices';
import FormSwitchRow from '../FormSwitchRow';
import ListGroup from '../ListGroup';

const AbsenceOptions = ({ control, absence, isUnchanged }) => {
  const { t } = useTranslation('absence');
  const isOnline = useIsOnline();
  const hasVentilation = useDevices().some(({ kind }) => kind === 'ventilation');

  return (
    <ListGroup>
      {hasVentilation && absence?.status !== 'active' && (
        <FormSwitchRow
          control={control}
          name="isVentilationEnabled"
          icon="fan"
          title={t('ventilation.title')}
          subtitle={t('ventilation.hint')}
          isDisabled={!isOnline}
        />
      )}
      <FormSwitchRow
        control={control}
        name="isPreheatEnabled"
        icon="home-thermometer-outline"
        title={t('preheat.title')}
        subtitle={t(isUnchanged ? 'preheat.hint' : 'preheat.unsavedHint')}
        isDisabled={!isOnline}
      />
    </ListGroup>
  );
};

export default AbsenceOptions;
