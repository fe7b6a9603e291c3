import { colors } from '../../theme';
import AppText from '../AppText';

const AxisLabel = (textProps) => (
  <AppText
    variant="small"
    color={colors.textSecondary}
    align="center"
    maxFontSizeMultiplier={1.2}
    {...textProps}
  />
);

export default AxisLabel;
