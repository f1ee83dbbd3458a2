import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

export const ZOOM_LIMIT = 8;

interface MagnifierProps {
  zoom: number;
  onZoom: (change: (zoom: number) => number) => void;
  children: ReactNode;
}

const within = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** Pinch or double-tap to zoom and drag to look around, so that a receipt's small print can be read. */
export function Magnifier({ zoom, onZoom, children }: MagnifierProps): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [shift, setShift] = useState({ x: 0, y: 0 });
  const reach = (1 - 1 / zoom) / 2;
  const inFrame = ({ x, y }: typeof shift): typeof shift => ({
    x: within(x, -frame.width * reach, frame.width * reach),
    y: within(y, -frame.height * reach, frame.height * reach),
  });

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onZoom((now) => within(now * scaleChange, 1, ZOOM_LIMIT))),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        setShift(({ x, y }) => inFrame({ x: x + changeX / zoom, y: y + changeY / zoom })),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(({ x, y }) => {
        setShift({ x: frame.width / 2 - x, y: frame.height / 2 - y });
        onZoom((now) => (now > 1 ? 1 : 3));
      }),
  );

  const { x, y } = inFrame(shift);
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <View
            style={[
              StyleSheet.absoluteFill,
              { transform: [{ scale: zoom }, { translateX: x }, { translateY: y }] },
            ]}
          >
            {children}
          </View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
