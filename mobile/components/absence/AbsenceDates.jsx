import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSite';
import Hint from '../Hint';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';
import SegmentedControl from '../SegmentedControl';
import TimeZoneNote from '../TimeZoneNote';
import DateTimeRow from './DateTimeRow';

/** `error` is the result of `findAbsenceDateError`. */
const AbsenceDates = ({ control, absence, error }) => {
  const { t } = useTranslation('absence');
  const { formatDate } = useFormatters();
  const site = useSite();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const { field: startingNowField } = useController({ control, name: 'isStartingNow' });
  const startAt = useWatch({ control, name: 'startAt' });
  const { isDirty } = useFormState({ control });

  const isActive = absence?.status === 'active';
  const isStartEditable = !isActive && !startingNowField.value;

  return (
    <>
      <SectionTitle>{t(isActive ? 'dates' : 'leaving')}</SectionTitle>
      {!isActive && (
        <SegmentedControl
          label={t('leaving')}
          options={[
            { value: true, label: t('now') },
            { value: false, label: t('later') },
          ]}
          value={startingNowField.value}
          onChange={startingNowField.onChange}
          isDisabled={!isOnline}
        />
      )}
      <TimeZoneNote />
      <ListGroup>
        {isActive && (
          <ListRow
            title={t('startAt')}
            value={formatDate(absence.startAt, 'farDateTime', site.timezone)}
          />
        )}
        {isStartEditable && <DateTimeRow control={control} name="startAt" error={error} />}
        <DateTimeRow control={control} name="returnAt" error={error} />
        <ListRow title={t('scope')} value={t('wholeSite', { name: site.name })} />
      </ListGroup>
      {isStartEditable && isDirty && startAt <= nowMs && <Hint>{t('pastStart')}</Hint>}
    </>
  );
};

export default AbsenceDates;
