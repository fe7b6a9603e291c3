import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorView from '../components/ErrorView';
import IconButton from '../components/IconButton';
import LoadingView from '../components/LoadingView';
import Screen from '../components/Screen';
import SearchHeader from '../components/SearchHeader';
import SiteList from '../components/sites/SiteList';
import { getErrorMessage } from '../helpers/errorMessages';
import { needsAttention } from '../helpers/siteGroups';
import { useIsOnline } from '../hooks/useConnection';
import { useFormatters } from '../hooks/useFormatters';
import { usePolledSites } from '../hooks/useSite';
import { colors } from '../theme';

const SitesScreen = ({ navigation }) => {
  const { t } = useTranslation('sites');
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const { data: sites, dataUpdatedAt, error, isError, isPending, refetch } = usePolledSites();
  const [query, setQuery] = useState('');

  const formatCounts = () => {
    const counts = { siteCount: sites.length, attentionCount: sites.filter(needsAttention).length };
    return Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(key, { count, formattedCount: formatNumber(count) }))
      .join(' · ');
  };

  const renderContent = () => {
    if (isPending) return <LoadingView />;
    if (!sites) return <ErrorView message={getErrorMessage(error)} onRetry={refetch} />;
    return (
      <SiteList
        sites={sites}
        query={query}
        fetchedAtMs={dataUpdatedAt}
        isStale={isError || !isOnline}
        onRefresh={refetch}
      />
    );
  };

  const header = (
    <SearchHeader
      title={t('title')}
      subtitle={sites && formatCounts()}
      action={
        <IconButton
          icon="plus"
          color={colors.accent}
          label={t('addSite')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('AddBridge')}
        />
      }
      label={t('search')}
      value={query}
      onChangeText={setQuery}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      {renderContent()}
    </Screen>
  );
};

export default SitesScreen;
