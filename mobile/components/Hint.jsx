import { colors } from '../theme';
import AppText from './AppText';

/** Secondary text: a grey caption. */
const Hint = (textProps) => (
  <AppText variant="caption" color={colors.textSecondary} {...textProps} />
);

export default Hint;
