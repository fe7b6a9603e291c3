import { findAbsenceDateError } from '@inglenook/domain/absences';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildAbsenceFields, buildAbsenceFormValues } from '../../helpers/absenceForm';
import { useSaveAbsence } from '../../hooks/useAbsence';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSite';
import IconButton from '../IconButton';
import SaveFooter from '../SaveFooter';
import AbsenceDates from './AbsenceDates';
import AbsenceLayout from './AbsenceLayout';
import AbsenceOptions from './AbsenceOptions';
import AbsencePlan from './AbsencePlan';
import AbsenceStatus from './AbsenceStatus';
import CancelAbsenceButton from './CancelAbsenceButton';
import PreheatStarts from './PreheatStarts';
import UnreachableDevicesBanner from './UnreachableDevicesBanner';

/** Edits the open `absence`, or creates one when it is null. */
const AbsenceForm = ({ absence, hasSaved, onSaved }) => {
  const { t } = useTranslation('absence');
  const site = useSite();
  const nowMs = useNow();
  const { control, formState, reset } = useForm({
    defaultValues: buildAbsenceFormValues(absence, { nowMs, timeZone: site.timezone }),
  });
  const saveMutation = useSaveAbsence(absence?.id, () => {
    reset();
    onSaved();
  });
  useDiscardConfirmation(formState.isDirty);

  const fields = buildAbsenceFields(useWatch({ control }), absence);
  const dateError = findAbsenceDateError(fields, new Date(nowMs));
  const isUnchanged = absence !== null && !formState.isDirty;

  const undoButton = absence && formState.isDirty && (
    <IconButton icon="undo-variant" label={t('undoChanges')} onPress={() => reset()} />
  );
  const footer = isUnchanged ? (
    <CancelAbsenceButton absence={absence} />
  ) : (
    <SaveFooter
      onSave={() => saveMutation.mutate(fields)}
      isSaving={saveMutation.isPending}
      isDisabled={dateError !== null}
      error={saveMutation.error}
      errorContext="absence"
    />
  );

  return (
    <AbsenceLayout headerAction={undoButton} footer={footer}>
      <AbsenceStatus isSaveConfirmation={hasSaved && isUnchanged} />
      <UnreachableDevicesBanner absence={absence} />
      <AbsenceDates control={control} absence={absence} error={isUnchanged ? null : dateError} />
      <AbsencePlan absence={absence} fields={fields} />
      <AbsenceOptions control={control} absence={absence} isUnchanged={isUnchanged} />
      {isUnchanged && <PreheatStarts absence={absence} />}
    </AbsenceLayout>
  );
};

export default AbsenceForm;
