import { MAX_CITY_NAME_LENGTH } from '@inglenook/domain/weather';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../components/Screen';
import SearchHeader from '../components/SearchHeader';
import CityResults from '../components/weather/CityResults';
import CitySearchPrompt from '../components/weather/CitySearchPrompt';
import { useCitySetting } from '../hooks/useCities';
import { useIsOnline } from '../hooks/useConnection';
import { useDialogs } from '../hooks/useDialogs';

/** Sets the account's city or, with the `siteId` parameter, a site's own. */
const CitySearchScreen = ({ navigation, route }) => {
  const siteId = route.params?.siteId;
  const { t } = useTranslation('weather');
  const { showError } = useDialogs();
  const isOnline = useIsOnline();
  const { cityId, city, isSaving, saveCity } = useCitySetting(siteId);
  const [text, setText] = useState('');

  const query = text.trim();
  const isDisabled = isSaving || !isOnline;
  const handleSelect = (newCityId) =>
    saveCity(newCityId, { onSuccess: () => navigation.goBack(), onError: showError });

  const header = (
    <SearchHeader
      title={t('city')}
      subtitle={t('search.subtitle')}
      label={t('search.label')}
      value={text}
      onChangeText={setText}
      maxLength={MAX_CITY_NAME_LENGTH}
      autoFocus
      autoCapitalize="words"
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      {query === '' ? (
        <CitySearchPrompt
          city={city}
          removeLabel={t(siteId ? 'search.useAccountCity' : 'search.removeCity')}
          onRemove={() => handleSelect(null)}
          isDisabled={isDisabled}
        />
      ) : (
        <CityResults
          query={query}
          selectedCityId={cityId}
          onSelect={handleSelect}
          isDisabled={isDisabled}
        />
      )}
    </Screen>
  );
};

export default CitySearchScreen;
