import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCitySetting } from '../../hooks/useCities';
import { useIsOnline } from '../../hooks/useConnection';
import { useSite } from '../../hooks/useSite';
import { useWeather } from '../../hooks/useWeather';
import Hint from '../Hint';
import ListRow from '../ListRow';

/** The settings row for the account's city or, with `siteId`, for a site's own. */
const CityRow = ({ siteId }) => {
  const { t } = useTranslation('weather');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { cityId, city } = useCitySetting(siteId);
  const { hasNoData } = useWeather(cityId);
  const site = useSite();
  const isOverriddenBySite = !siteId && Boolean(site?.cityId);

  return (
    <ListRow
      icon="map-marker-outline"
      title={t('city')}
      subtitle={hasNoData ? t('noData') : null}
      value={city ?? t(siteId ? 'accountCity' : 'noCity')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('CitySearch', { siteId })}
    >
      {isOverriddenBySite && <Hint>{t('siteCity', { siteName: site.name, city: site.city })}</Hint>}
    </ListRow>
  );
};

export default CityRow;
