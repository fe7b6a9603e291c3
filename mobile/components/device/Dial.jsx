import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DIAL_SIZE, getSetpointFraction } from '../../helpers/dialGeometry';
import { useDialDrag } from '../../hooks/useDialDrag';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, gradients, spacing, typography } from '../../theme';
import AppText from '../AppText';
import Hint from '../Hint';
import DialArc from './DialArc';
import DialThumb from './DialThumb';

const STEP_DIRECTIONS = { increment: 1, decrement: -1 };
const STEP_ACTIONS = Object.keys(STEP_DIRECTIONS).map((name) => ({ name }));

/** `onChange` receives a dragged setpoint in °C; `onStep` a screen reader's direction, 1 or -1. */
const Dial = ({ setpointC, range, caption, gradient, isSending, isDisabled, onChange, onStep }) => {
  const { t } = useTranslation('devices');
  const { formatSetpoint } = useFormatters();
  const { gesture, draggedSetpointC } = useDialDrag({ setpointC, range, isDisabled, onChange });

  const isDragging = draggedSetpointC !== null;
  const isConfirmed = !isDragging && !isSending;
  const shownSetpointC = draggedSetpointC ?? setpointC;
  const fraction = shownSetpointC === null ? null : getSetpointFraction(shownSetpointC, range);
  const confirmedColor = isDisabled ? colors.textSecondary : colors.text;
  const valueText = formatSetpoint(shownSetpointC, { hasUnit: true });

  const handleAccessibilityAction = ({ nativeEvent }) => {
    const direction = STEP_DIRECTIONS[nativeEvent.actionName];
    if (direction) onStep(direction);
  };

  return (
    <View style={styles.dial}>
      <DialArc fraction={fraction} gradient={isDisabled ? gradients.inactive : gradient} />
      {/* `role="slider"` does not give the view iOS's adjustable trait; `accessibilityRole` does. */}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        aria-label={t('setpoint.label')}
        aria-valuetext={isSending ? `${valueText}, ${t('sending')}` : valueText}
        aria-disabled={isDisabled}
        accessibilityHint={caption}
        style={styles.readout}
      >
        <Hint maxFontSizeMultiplier={1.3} style={styles.line}>
          {caption}
        </Hint>
        <AppText
          variant="display"
          color={isConfirmed ? confirmedColor : colors.accent}
          allowFontScaling={false}
        >
          {formatSetpoint(shownSetpointC, { digits: 1 })}
        </AppText>
        <AppText
          variant="label"
          color={colors.accent}
          maxFontSizeMultiplier={1.2}
          style={styles.line}
        >
          {!isConfirmed && t(isDragging ? 'setpoint.releaseToSet' : 'sending')}
        </AppText>
      </View>
      {!isDisabled && fraction !== null && (
        <DialThumb fraction={fraction} gesture={gesture} isConfirmed={isConfirmed} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    height: DIAL_SIZE,
    justifyContent: 'center',
    marginTop: spacing.sm,
    width: DIAL_SIZE,
  },
  readout: { alignItems: 'center', marginBottom: 16 },
  line: { minHeight: typography.label.lineHeight },
});

export default Dial;
