import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useConnection';
import { useDialogs } from '../../hooks/useDialogs';
import { useSite, useUpdateSite } from '../../hooks/useSite';
import SwitchRow from '../SwitchRow';

/** Pauses or resumes every schedule of the selected site at once, without a Save. */
const SchedulePauseRow = () => {
  const { t } = useTranslation('schedule');
  const site = useSite();
  const isOnline = useIsOnline();
  const { showError } = useDialogs();
  const { mutateAsync: updateSite, isPending } = useUpdateSite();

  return (
    <SwitchRow
      icon="pause-circle-outline"
      title={t('pause.title')}
      subtitle={t('pause.hint')}
      value={site.isSchedulePaused}
      isDisabled={!isOnline || isPending}
      onChange={(isSchedulePaused) =>
        updateSite({ siteId: site.id, isSchedulePaused }).catch(showError)
      }
    />
  );
};

export default SchedulePauseRow;
