import { formatBridgeId } from '@inglenook/domain/bridges';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hasReadings } from '../../helpers/siteGroups';
import { useIsProAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnection';
import { useSiteSelection } from '../../hooks/useSite';
import { useSiteStatusLines } from '../../hooks/useSiteStatusLines';
import { colors, spacing } from '../../theme';
import Hint from '../Hint';
import ListRow from '../ListRow';
import StatusDot from '../StatusDot';
import SiteBadge from './SiteBadge';

const ALERT_ICONS = {
  frostRisk: 'snowflake-alert',
  bridgeUnreachable: 'router-wireless-off',
  updateFailed: 'update',
  absenceUnconfirmed: 'home-alert-outline',
};

// In a narrower window the badges go under the text, which needs the whole row.
const MIN_TRAILING_BADGES_WIDTH = 360;

/** `matchedBridgeId` is the bridge by which a search found the site, if any. */
const SiteRow = ({ site, fetchedAtMs, matchedBridgeId }) => {
  const { t } = useTranslation('sites');
  const navigation = useNavigation();
  const { selectedSiteId, selectSite } = useSiteSelection();
  const { width, fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const statusLines = useSiteStatusLines(site, fetchedAtMs);
  const hasContractBadge = useIsProAccount() && site.hasContract;

  const isSelected = site.id === selectedSiteId;
  // Only the selected site is cached, and switching would drop it.
  const canOpen = isOnline || isSelected;
  const isNarrow = width / fontScale < MIN_TRAILING_BADGES_WIDTH;
  const isLive = isOnline && hasReadings(site);
  const alertIcon = ALERT_ICONS[site.alerts[0]?.kind];

  const handlePress = () => {
    selectSite(site.id);
    navigation.popTo('Home');
  };

  const statusDot = (
    <View style={styles.statusDot}>
      <StatusDot color={isLive ? colors.good : colors.textSecondary} isHollow={!isLive} />
    </View>
  );

  const badges = (isSelected || hasContractBadge) && (
    <View style={[styles.badges, isNarrow && styles.badgesBelow]}>
      {isSelected && <SiteBadge label={t('badges.current')} isAccented />}
      {hasContractBadge && <SiteBadge label={t('badges.contract')} />}
    </View>
  );

  return (
    <ListRow
      title={site.name}
      icon={alertIcon}
      iconColor={statusLines[0]?.color}
      leading={!alertIcon && statusDot}
      trailing={!isNarrow && badges}
      onPress={canOpen ? handlePress : undefined}
    >
      {statusLines.map(({ text, color }) => (
        <Hint key={text} color={color}>
          {text}
        </Hint>
      ))}
      {matchedBridgeId && (
        <Hint>{t('bridges:name', { bridgeId: formatBridgeId(matchedBridgeId) })}</Hint>
      )}
      {isNarrow && badges}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  statusDot: { alignItems: 'center', width: 24 },
  badges: { gap: spacing.xs },
  badgesBelow: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 6 },
});

export default memo(SiteRow);
