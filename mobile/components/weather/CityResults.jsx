import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useCitySearch } from '../../hooks/useCities';
import { useFormatters } from '../../hooks/useFormatters';
import { contentStyle } from '../../theme';
import ChoiceRow from '../ChoiceRow';
import EmptyView from '../EmptyView';
import ErrorView from '../ErrorView';
import ListGroupItem from '../ListGroupItem';
import LoadingView from '../LoadingView';

const CityResults = ({ query, selectedCityId, onSelect, isDisabled }) => {
  const { t } = useTranslation('weather');
  const { formatNumber } = useFormatters();
  const { data: cities, error, isPending, refetch } = useCitySearch(query);

  const renderEmptyState = () => {
    if (isPending) return <LoadingView />;
    if (error) return <ErrorView message={getErrorMessage(error)} onRetry={refetch} />;
    return (
      <EmptyView
        icon="map-search-outline"
        title={t('search.noMatch')}
        message={t('search.noMatchHint')}
      />
    );
  };

  // The city list gives an unknown population as 0.
  const describeCity = ({ countryName, population }) =>
    population > 0
      ? t('search.details', { countryName, population: formatNumber(population) })
      : countryName;

  const renderCity = ({ item: city, index }) => (
    <ListGroupItem index={index} count={cities.length}>
      <ChoiceRow
        title={city.regionCode ? `${city.name} (${city.regionCode})` : city.name}
        subtitle={describeCity(city)}
        isSelected={city.id === selectedCityId}
        isDisabled={isDisabled}
        onPress={() => onSelect(city.id)}
      />
    </ListGroupItem>
  );

  return (
    <FlatList
      data={cities}
      keyExtractor={(city) => String(city.id)}
      renderItem={renderCity}
      ListEmptyComponent={renderEmptyState()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
};

export default CityResults;
