import { useTranslation } from 'react-i18next';
import BackHeader from '../components/BackHeader';
import AddBridgeRow from '../components/bridges/AddBridgeRow';
import BridgeRow from '../components/bridges/BridgeRow';
import HomeRedirect from '../components/HomeRedirect';
import ListGroup from '../components/ListGroup';
import ListRow from '../components/ListRow';
import SchedulePauseRow from '../components/schedule/SchedulePauseRow';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import DeleteSiteButton from '../components/sites/DeleteSiteButton';
import CityRow from '../components/weather/CityRow';
import { describeTimeZone } from '../helpers/timeZones';
import { useBridges } from '../hooks/useBridges';
import { useIsOnline } from '../hooks/useConnection';
import { useSiteIfSelected } from '../hooks/useSite';

const SiteSettingsScreen = ({ navigation, route }) => {
  const { siteId } = route.params;
  const { t } = useTranslation('sites', { keyPrefix: 'settings' });
  const site = useSiteIfSelected(siteId);
  const bridges = useBridges();
  const isOnline = useIsOnline();

  if (!site) return <HomeRedirect />;

  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <ListGroup>
        <ListRow
          icon="pencil-outline"
          title={t('name')}
          value={site.name}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('SiteRename', { siteId })}
        />
        <CityRow siteId={siteId} />
        <ListRow
          icon="clock-outline"
          title={t('timeZone')}
          value={t('timeZoneValue', describeTimeZone(site.timezone))}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('TimeZoneSearch', { siteId })}
        />
      </ListGroup>
      <ListGroup>
        <SchedulePauseRow />
      </ListGroup>
      <SectionTitle>{t('bridges')}</SectionTitle>
      <ListGroup>
        {bridges.map((bridge) => (
          <BridgeRow key={bridge.id} bridge={bridge} />
        ))}
        <AddBridgeRow title={t('addBridge')} siteId={siteId} />
      </ListGroup>
      <DeleteSiteButton site={site} bridges={bridges} />
    </Screen>
  );
};

export default SiteSettingsScreen;
