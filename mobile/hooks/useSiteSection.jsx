import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AddBridgeRow from '../components/bridges/AddBridgeRow';
import BridgeRow from '../components/bridges/BridgeRow';
import ListRow from '../components/ListRow';
import { useBridges } from './useBridges';
import { useSite } from './useSite';

/**
 * @returns {{ key: string, title: string, data: JSX.Element[] }} The section of Settings for the
 *   selected site and its bridges; `data` is empty without a site.
 */
export function useSiteSection() {
  const { t } = useTranslation('sites');
  const navigation = useNavigation();
  const site = useSite();
  const bridges = useBridges();

  const renderRows = () => [
    <ListRow
      key="site"
      icon="home-variant-outline"
      title={site.name}
      subtitle={t('settings.title')}
      onPress={() => navigation.navigate('SiteSettings', { siteId: site.id })}
    />,
    ...bridges.map((bridge) => <BridgeRow key={bridge.id} bridge={bridge} />),
    <AddBridgeRow key="addSite" title={t('addSite')} subtitle={t('addSiteHint')} />,
  ];

  return { key: 'site', title: t('settings.section'), data: site ? renderRows() : [] };
}
