import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { CSSProperties, ReactNode } from 'react';

// The navigators hide a covered screen with `display: none`, under which a list measures its rows as empty
// and loses its place. These options leave the screen laid out, and the wrapper hides it instead.
export const STACK_COVERING: NativeStackNavigationOptions = { presentation: 'transparentModal' };
export const DETACH_COVERED_TABS = false;

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, contain: 'strict' } as const;
// Skipping the contents is quicker, but Safari has that only from version 18.
const HIDDEN: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...FILL, contentVisibility: 'hidden' }
  : { ...FILL, visibility: 'hidden' };

export function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsFocused() ? FILL : HIDDEN}>{children}</div>;
}
