import { hasCapability, isAirTemperatureDevice } from '@inglenook/domain/devices';
import { isSetpointAdjustable, stepSetpoint } from '@inglenook/domain/setpoints';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTemperatureUnit } from '../../hooks/useAccount';
import { useDeviceCommand } from '../../hooks/useDeviceCommand';
import { useFormatters } from '../../hooks/useFormatters';
import { gradients, spacing } from '../../theme';
import Hint from '../Hint';
import IconButton from '../IconButton';
import InlineError from '../InlineError';
import Dial from './Dial';

function getCaptionKey(device, isLive) {
  if (!isLive) return 'setpoint.lastReading';
  return isAirTemperatureDevice(device) ? 'setpoint.airNow' : 'setpoint.waterNow';
}

const SetpointControl = ({ device, state, range, isLive }) => {
  const { t } = useTranslation('devices');
  const { formatTemperature } = useFormatters();
  const temperatureUnit = useTemperatureUnit();
  const { value, isSending, errorMessage, sendValue } = useDeviceCommand(device.id, 'setpointC');
  // The next mode has its own setpoint and limits, so a step from the present one would be wrong.
  const { isSending: isModeChanging } = useDeviceCommand(device.id, 'mode');

  const isAdjustableMode = isSetpointAdjustable(state?.mode);
  const isDisabled = !isLive || !isAdjustableMode || isModeChanging;
  // A device that has reported no setpoint yet is stepped from the middle of its range.
  const setpointC = value ?? (range.minC + range.maxC) / 2;
  const caption = t(getCaptionKey(device, isLive), {
    temperature: formatTemperature(state?.tempC),
  });

  const canStep = (direction) =>
    !isDisabled && (direction > 0 ? setpointC < range.maxC : setpointC > range.minC);

  const handleStep = (direction) => {
    if (!canStep(direction)) return;
    selectionAsync();
    sendValue(stepSetpoint({ setpointC, direction, range, temperatureUnit }));
  };

  return (
    <>
      <View>
        <Dial
          setpointC={value}
          range={range}
          caption={hasCapability(device, 'tempC') ? caption : undefined}
          gradient={state?.mode === 'cool' ? gradients.cool : gradients.heat}
          isSending={isSending}
          isDisabled={isDisabled}
          onChange={sendValue}
          onStep={handleStep}
        />
        <View style={styles.stepper}>
          <IconButton
            isRaised
            icon="minus"
            label={t('setpoint.decrease')}
            isDisabled={!canStep(-1)}
            onPress={() => handleStep(-1)}
          />
          <IconButton
            isRaised
            icon="plus"
            label={t('setpoint.increase')}
            isDisabled={!canStep(1)}
            onPress={() => handleStep(1)}
          />
        </View>
      </View>
      {!isAdjustableMode && <Hint align="center">{t(`setpoint.lockedIn.${state.mode}`)}</Hint>}
      {errorMessage && <InlineError message={errorMessage} />}
    </>
  );
};

const styles = StyleSheet.create({
  stepper: {
    alignSelf: 'center',
    bottom: 0,
    flexDirection: 'row',
    gap: spacing.lg,
    position: 'absolute',
  },
});

export default SetpointControl;
