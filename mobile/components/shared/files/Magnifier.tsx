import type { Dimensions } from '@rqa/domain/images';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

export const ZOOM_LIMIT = 8;
/** An image this many times higher than wide is read like a page: at a phone's width, from the top. */
const PAGE_RATIO = 2.5;
const PAGE_WIDTH = 480;

interface MagnifierProps {
  /** Only its proportions count. */
  shape: Dimensions;
  zoom: number;
  onZoom: (change: (zoom: number) => number) => void;
  children: ReactNode;
}

interface Point {
  x: number;
  y: number;
}

const within = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

function fitted(shape: Dimensions, frame: Dimensions): Dimensions {
  const ratio = shape.height / shape.width;
  const width = Math.min(frame.width, ratio > PAGE_RATIO ? PAGE_WIDTH : frame.height / ratio);
  return { width, height: width * ratio };
}

/** Pinch or double-tap to zoom and drag to look around, so that a receipt's small print can be read. */
export function Magnifier({ shape, zoom, onZoom, children }: MagnifierProps): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const content = fitted(shape, frame);
  // How far the content's centre is from the frame's, before zooming. Until it is moved, its top is in view.
  const [shift, setShift] = useState<Point | null>(null);
  const reach = (side: keyof Dimensions): number => Math.max(0, content[side] - frame[side] / zoom) / 2;
  const inFrame = (wanted: Point | null): Point => ({
    x: within(wanted?.x ?? 0, -reach('width'), reach('width')),
    y: within(wanted?.y ?? Math.max(0, content.height - frame.height) / 2, -reach('height'), reach('height')),
  });
  const moveBy = (across: number, down: number): void =>
    setShift((before) => ({ x: inFrame(before).x + across / zoom, y: inFrame(before).y + down / zoom }));

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onZoom((now) => within(now * scaleChange, 1, ZOOM_LIMIT))),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => moveBy(changeX, changeY)),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(({ x, y }) => {
        moveBy(frame.width / 2 - x, frame.height / 2 - y);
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
              {
                ...content,
                left: (frame.width - content.width) / 2,
                top: (frame.height - content.height) / 2,
              },
              styles.content,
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

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute' },
});
