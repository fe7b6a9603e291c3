import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, onPress, color, isDisabled, isRaised = false }) => (
  <Touchable
    aria-label={label}
    isDisabled={isDisabled}
    onPress={onPress}
    style={[styles.button, isRaised && styles.raised]}
  >
    <Icon name={icon} size={26} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  raised: { backgroundColor: colors.control, borderRadius: radii.button, height: 56, width: 56 },
});

export default IconButton;
