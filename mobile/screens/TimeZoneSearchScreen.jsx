import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import HomeRedirect from '../components/HomeRedirect';
import Screen from '../components/Screen';
import SearchHeader from '../components/SearchHeader';
import TimeZoneList from '../components/sites/TimeZoneList';
import { useIsOnline } from '../hooks/useConnection';
import { useDialogs } from '../hooks/useDialogs';
import { useSiteIfSelected, useUpdateSite } from '../hooks/useSite';

const TimeZoneSearchScreen = ({ navigation, route }) => {
  const { t } = useTranslation('sites');
  const site = useSiteIfSelected(route.params.siteId);
  const isOnline = useIsOnline();
  const { showError } = useDialogs();
  const { mutate: updateSite, isPending } = useUpdateSite();
  const [query, setQuery] = useState('');

  if (!site) return <HomeRedirect />;

  const handleSaved = () => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const handleSelect = (timezone) =>
    updateSite({ siteId: site.id, timezone }, { onSuccess: handleSaved, onError: showError });

  const header = (
    <SearchHeader
      title={t('settings.timeZone')}
      subtitle={t('timeZones.subtitle')}
      label={t('timeZones.search')}
      value={query}
      onChangeText={setQuery}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <TimeZoneList
        query={query}
        selectedTimeZone={site.timezone}
        onSelect={handleSelect}
        isDisabled={isPending || !isOnline}
      />
    </Screen>
  );
};

export default TimeZoneSearchScreen;
