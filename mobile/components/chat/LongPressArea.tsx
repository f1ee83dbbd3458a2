import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const HOLD_MS = 350;

interface LongPressAreaProps extends ViewProps {
  /** Names the gesture, for tests. */
  gestureId: string;
  onHold: () => void;
  children: ReactNode;
}

export function LongPressArea({ gestureId, onHold, ...view }: LongPressAreaProps): ReactElement {
  const hold = Gesture.LongPress().minDuration(HOLD_MS).runOnJS(true).withTestId(gestureId).onStart(onHold);
  return (
    // In a browser, the detector would otherwise keep a finger that starts on it from scrolling the list.
    <GestureDetector gesture={hold} touchAction="manipulation">
      <View collapsable={false} style={styles.area} {...view} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flexShrink: 1 } });
