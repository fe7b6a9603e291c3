import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBridges, useUnreachableBridgeIds } from '../../hooks/useBridges';
import { useIsOnline } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import Banner from '../Banner';

/** One banner for each bridge that needs its update, or that the server cannot reach. */
const BridgeBanners = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const bridges = useBridges();
  const unreachableBridgeIds = useUnreachableBridgeIds();
  const isOnline = useIsOnline();
  const nowMs = useNow();

  return bridges.map(({ id, usable, lastSeen, updateState }) => {
    const openSettings = () => navigation.navigate('BridgeSettings', { bridgeId: id });
    if (!usable) {
      return (
        <Banner
          key={id}
          icon="update"
          title={t('bridgeNeedsUpdate')}
          onPress={() => navigation.navigate('BridgeUpdate', { bridgeId: id })}
        />
      );
    }
    // The advice to check the bridge would mislead while the server is what does not answer.
    if (isOnline && unreachableBridgeIds.includes(id)) {
      return (
        <Banner
          key={id}
          icon="router-wireless-off"
          title={t('bridgeLastContact', { age: formatAge(lastSeen, nowMs) })}
          message={t('devices:availability.bridgeUnreachable.message')}
          onPress={openSettings}
        />
      );
    }
    if (updateState !== 'failed') return null;

    return <Banner key={id} icon="update" title={t('bridgeNeedsUpdate')} onPress={openSettings} />;
  });
};

export default BridgeBanners;
