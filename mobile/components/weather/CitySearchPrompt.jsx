import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { colors, contentStyle } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import EmptyView from '../EmptyView';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

/** What the city search shows before anything is typed. */
const CitySearchPrompt = ({ city, removeLabel, onRemove, isDisabled }) => {
  const { t } = useTranslation('weather');

  return (
    <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
      {city !== null && (
        <ListGroup>
          <ListRow icon="map-marker-outline" title={city} subtitle={t('search.currentCity')} />
          <Button variant="plain" label={removeLabel} isDisabled={isDisabled} onPress={onRemove} />
        </ListGroup>
      )}
      <EmptyView icon="map-search-outline" message={t('search.prompt')} />
      <AppText variant="small" color={colors.textSecondary} align="center">
        {t('search.credit')}
      </AppText>
    </ScrollView>
  );
};

export default CitySearchPrompt;
