import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * KeyboardAvoidingView knows only the keyboard events since it mounted, and Android sends none for a keyboard that
 * stays up while a sheet or a screen opens. This is that keyboard's height, until the next event.
 */
function useEarlierKeyboardHeight(): number {
  const [height, setHeight] = useState(() => (Platform.OS === 'android' && Keyboard.metrics()?.height) || 0);
  useEffect(() => {
    if (height === 0) return;
    const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
      Keyboard.addListener(event, () => setHeight(0)),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [height]);
  return height;
}

/** Shrinks above the keyboard. It must start at the top of the window, and its content must pad for the home bar. */
export function KeyboardSafe({ children, ...view }: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const height = useEarlierKeyboardHeight();
  // Edge-to-edge Android no longer resizes the window, so it pads like iOS. The offset lets the
  // keyboard cover the home-bar padding, which would otherwise show as a gap.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...view}>
      {children}
      {height > 0 && <View testID="keyboard-room" style={{ height }} />}
    </KeyboardAvoidingView>
  );
}
