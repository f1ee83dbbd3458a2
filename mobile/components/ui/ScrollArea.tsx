import { useEffect, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export type ScrollHandle = Pick<ScrollView, 'scrollTo' | 'scrollToEnd'>;

interface ScrollAreaProps extends Pick<ScrollViewProps, 'style' | 'refreshControl'> {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollHandle>;
}

const ROOM_FOR_ERROR_LINE = 40;

/** A scroll view that brings the focused field back into sight when the keyboard takes its place. */
export function ScrollArea({ children, contentStyle, ref, ...rest }: ScrollAreaProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  useImperativeHandle(ref, () => ({
    scrollTo: (options) => scroller.current?.scrollTo(options),
    scrollToEnd: (options) => scroller.current?.scrollToEnd(options),
  }));

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      // Measuring fails, rightly, for a field that belongs to another screen or sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _width, height) => {
        const needed = y + height + ROOM_FOR_ERROR_LINE - viewport.current.height;
        if (needed > viewport.current.top) scroller.current?.scrollTo({ y: needed });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => {
        viewport.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewport.current.height = event.nativeEvent.layout.height;
      }}
      contentContainerStyle={{ flexGrow: 1 }}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
