import { StyleSheet, View } from 'react-native';
import { capitalizeText } from '../../helpers/textFormat';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSite';
import { spacing } from '../../theme';
import AppText from '../AppText';
import NotificationBell from '../notifications/NotificationBell';
import SiteTitle from './SiteTitle';

// Keeps the text above the house in the picture.
const PICTURE_CLEARANCE = 100;

const HomeHeader = ({ onLayout }) => {
  const { formatDate } = useFormatters();
  const site = useSite();
  const nowMs = useNow();

  return (
    <View onLayout={onLayout} style={styles.header}>
      <View style={styles.titles}>
        <SiteTitle />
        <AppText>{capitalizeText(formatDate(nowMs, 'longDate', site?.timezone))}</AppText>
      </View>
      {site && <NotificationBell />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingBottom: PICTURE_CLEARANCE, paddingTop: spacing.lg },
  titles: { flex: 1 },
});

export default HomeHeader;
