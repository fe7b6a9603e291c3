import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLatestStateTime } from '../helpers/availability';
import { useAccount } from '../hooks/useAccount';
import { useConnectionStatus } from '../hooks/useConnection';
import { useFormatters } from '../hooks/useFormatters';
import { useSiteStore } from '../stores/siteStore';
import { spacing } from '../theme';
import Banner from './Banner';

const ICONS = { noNetwork: 'wifi-off', serverUnreachable: 'cloud-off-outline' };

const ConnectionBanner = () => {
  const { t } = useTranslation('connection');
  const { formatDate } = useFormatters();
  const status = useConnectionStatus();
  const isVisible = useAccount() !== null && status !== 'online';
  const latestStateTime = useSiteStore(
    (state) => isVisible && getLatestStateTime(state.deviceStates),
  );
  if (!isVisible) return null;

  const message = latestStateTime
    ? t('lastReadings', { time: formatDate(latestStateTime, 'shortDateTime') })
    : t('noReadings');

  return (
    <View style={styles.banner}>
      <Banner tone="neutral" icon={ICONS[status]} title={t(status)} message={message} />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.sm },
});

export default ConnectionBanner;
