import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useSite, useSiteRefresh, useSiteStatus } from '../../hooks/useSite';
import EmptyView from '../EmptyView';
import ErrorView from '../ErrorView';
import LoadingView from '../LoadingView';

/** Home without a bridge to show: while the site loads, after that has failed, or before pairing. */
const HomePlaceholder = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { status, error } = useSiteStatus();
  const site = useSite();
  const refreshSite = useSiteRefresh();

  if (status === 'loading') return <LoadingView />;
  if (status === 'error')
    return <ErrorView message={getErrorMessage(error)} onRetry={refreshSite} />;

  return (
    <EmptyView
      icon="router-wireless"
      message={t('noBridge.message')}
      actionLabel={t('noBridge.action')}
      onAction={() => navigation.navigate('AddBridge', { siteId: site?.id })}
    />
  );
};

export default HomePlaceholder;
