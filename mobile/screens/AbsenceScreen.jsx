import { isAbsenceOpen } from '@inglenook/domain/absences';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AbsenceForm from '../components/absence/AbsenceForm';
import AbsenceLayout from '../components/absence/AbsenceLayout';
import AbsenceStatus from '../components/absence/AbsenceStatus';
import Button from '../components/Button';
import HomeRedirect from '../components/HomeRedirect';
import { useAbsence } from '../hooks/useAbsence';
import { useSite } from '../hooks/useSite';

function getFormKey({ id, startAt, returnAt, isVentilationEnabled, isPreheatEnabled }) {
  return [id, startAt, returnAt, isVentilationEnabled, isPreheatEnabled].join();
}

const AbsenceScreen = () => {
  const { t } = useTranslation('absence');
  const site = useSite();
  const absence = useAbsence();
  const [hasSaved, setHasSaved] = useState(false);
  const [acknowledgedAbsenceId, setAcknowledgedAbsenceId] = useState(null);

  if (!site) return <HomeRedirect />;

  const openAbsence = isAbsenceOpen(absence) ? absence : null;

  // Under an unconfirmed return, Save would look like a retry but would plan a new absence.
  if (absence && !openAbsence && absence.id !== acknowledgedAbsenceId) {
    const planButton = (
      <Button
        variant="secondary"
        label={t('planAnother')}
        onPress={() => setAcknowledgedAbsenceId(absence.id)}
      />
    );
    return (
      <AbsenceLayout footer={planButton}>
        <AbsenceStatus />
      </AbsenceLayout>
    );
  }

  // A saved change gives a new key, which reloads the form and scrolls back to the status.
  return (
    <AbsenceForm
      key={openAbsence ? getFormKey(openAbsence) : site.id}
      absence={openAbsence}
      hasSaved={hasSaved}
      onSaved={() => setHasSaved(true)}
    />
  );
};

export default AbsenceScreen;
