// From one lift of the finger to the next.
const DOUBLE_TAP_MS = 400;
// Less than the distance between the middles of two neighbouring controls.
const SAME_SPOT = 32;

let lastTap = null;

/** Keys and Android's screen reader press at no spot. VoiceOver sends a touch to the control's middle. */
export const isAtASpot = (event) => Boolean(event?.nativeEvent?.pageX || event?.nativeEvent?.pageY);

/**
 * Whether a press is the second half of a double tap. That goes by the spot and not by the control, since the first
 * half may have put another one under the finger. Only two presses of controls that `repeat` both count.
 */
export function isSecondTap(event, { repeats = false } = {}) {
  if (!isAtASpot(event)) return false;

  const { pageX: x, pageY: y } = event.nativeEvent;
  // The event's own time, since a busy phone handles the second tap late.
  const tap = { x, y, ms: event.timeStamp, repeats };
  const isSoon = lastTap && Math.abs(tap.ms - lastTap.ms) < DOUBLE_TAP_MS;
  const isNear = isSoon && Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_SPOT;
  if (isNear && !(repeats && lastTap.repeats)) return true;
  lastTap = tap;
  return false;
}
