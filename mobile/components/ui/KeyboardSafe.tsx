import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Shrinks above the keyboard. It must start at the top of the window, and its content must pad for the home bar. */
export function KeyboardSafe(props: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // Edge-to-edge Android no longer resizes the window, so it pads like iOS. The offset lets the
  // keyboard cover the home-bar padding, which would otherwise show as a gap.
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}
