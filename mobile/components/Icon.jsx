import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../theme';

/** Decorative: the control or the text next to the icon carries the accessible name. */
const Icon = ({ name, size = 24, color = colors.text }) => (
  <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
