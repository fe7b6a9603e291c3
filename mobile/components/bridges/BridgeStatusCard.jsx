import { StyleSheet } from 'react-native';
import { useBridgeStatus } from '../../hooks/useBridgeStatus';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Hint from '../Hint';
import IconBadge from '../IconBadge';

const BridgeStatusCard = ({ bridgeId }) => {
  const { title, message, icon, color } = useBridgeStatus(bridgeId);

  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} color={color} />
      <AppText role="heading" variant="heading" align="center" accessibilityLiveRegion="polite">
        {title}
      </AppText>
      <Hint align="center">{message}</Hint>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
});

export default BridgeStatusCard;
