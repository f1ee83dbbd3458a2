export const SECOND_TAP_MS = 400;
/** How far a finger drifts between the two halves of a double tap. */
export const SAME_SPOT_RADIUS = 20;

/** A press event. Phones put its time in `nativeEvent`. */
export interface TapEvent {
  timeStamp: number;
  nativeEvent: { pageX?: number; pageY?: number; timestamp?: number };
}

let lastTap = { x: 0, y: 0, at: -Infinity };

/**
 * Wraps a press handler so that it ignores the second half of a double tap, which would land on whatever the first
 * half brought under the finger. The last tap is shared by all controls. The events' own times are compared, since
 * a slow render delays the second one's handler.
 */
export function ignoringSecondTap(onPress: () => void): (event?: TapEvent) => void {
  return (event) => {
    const { pageX: x = 0, pageY: y = 0, timestamp } = event?.nativeEvent ?? {};
    // A press by keyboard or screen reader has no position.
    if (event && (x !== 0 || y !== 0)) {
      const at = timestamp ?? event.timeStamp;
      const sameSpot = Math.hypot(x - lastTap.x, y - lastTap.y) <= SAME_SPOT_RADIUS;
      if (sameSpot && Math.abs(at - lastTap.at) < SECOND_TAP_MS) return;
      lastTap = { x, y, at };
    }
    onPress();
  };
}
