import { useTranslation } from 'react-i18next';
import { findMatchingBridgeId, groupSites, searchSites } from '../../helpers/siteGroups';
import { useFormatters } from '../../hooks/useFormatters';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import Banner from '../Banner';
import EmptyView from '../EmptyView';
import GroupedList from '../GroupedList';
import SiteRow from './SiteRow';

/** `isStale` stamps the list with `fetchedAtMs`, the time at which `sites` was received. */
const SiteList = ({ sites, query, fetchedAtMs, isStale, onRefresh }) => {
  const { t } = useTranslation('sites');
  const { formatDate } = useFormatters();
  const refreshControl = usePullToRefresh(onRefresh);

  const siteGroups = groupSites(searchSites(sites, query));
  const sections = Object.entries(siteGroups).map(([key, data]) => ({
    key,
    title: t(`groups.${key}`),
    data,
  }));
  const emptyStateKey = sites.length > 0 ? 'noMatch' : 'noSite';

  return (
    <GroupedList
      // A new query starts at the top of its results.
      key={query}
      sections={sections}
      renderRow={(site) => (
        <SiteRow
          site={site}
          fetchedAtMs={fetchedAtMs}
          matchedBridgeId={findMatchingBridgeId(site, query)}
        />
      )}
      ListHeaderComponent={
        isStale && (
          <Banner
            tone="neutral"
            icon="history"
            message={t('staleList', { time: formatDate(fetchedAtMs, 'farDateTime') })}
          />
        )
      }
      ListEmptyComponent={
        <EmptyView
          icon="home-search-outline"
          title={t(`${emptyStateKey}.title`)}
          message={t(`${emptyStateKey}.message`)}
        />
      }
      refreshControl={refreshControl}
    />
  );
};

export default SiteList;
