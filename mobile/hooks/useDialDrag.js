import { snapSetpoint } from '@inglenook/domain/setpoints';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { getArcPosition, getDraggedSetpoint, getSetpointFraction } from '../helpers/dialGeometry';

/**
 * The pan gesture of the dial's thumb. `onChange` is called once, on release.
 *
 * @returns {{ gesture: object, draggedSetpointC: number | null }} The setpoint is null at rest.
 */
export function useDialDrag({ setpointC, range, isDisabled, onChange }) {
  const [drag, setDrag] = useState(null);
  // A thumb that is removed in the middle of a drag reports no end of the gesture.
  if (isDisabled && drag) setDrag(null);

  // The origin is fixed during a drag, so that a new device state does not move the thumb.
  const origin = drag?.origin ?? getArcPosition(getSetpointFraction(setpointC, range));
  const previousSetpointC = drag?.setpointC ?? setpointC;

  const getEventSetpoint = ({ translationX, translationY }) => {
    const position = { x: origin.x + translationX, y: origin.y + translationY };
    return getDraggedSetpoint({ position, previousSetpointC, range });
  };

  const handleUpdate = (event) => {
    const nextSetpointC = getEventSetpoint(event);
    if (nextSetpointC === previousSetpointC) return;
    selectionAsync();
    setDrag({ origin, setpointC: nextSetpointC });
  };

  const handleEnd = (event, isReleased) => {
    const nextSetpointC = getEventSetpoint(event);
    // A reported setpoint can lie outside the range; merely touching the thumb must not change it.
    if (isReleased && nextSetpointC !== snapSetpoint(setpointC, range)) onChange(nextSetpointC);
  };

  // With no minimum distance the gesture activates before the scroll view does, and cancels it.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(handleUpdate)
    .onEnd(handleEnd)
    .onFinalize(() => setDrag(null))
    .withTestId('dialDrag');

  return { gesture, draggedSetpointC: drag?.setpointC ?? null };
}
