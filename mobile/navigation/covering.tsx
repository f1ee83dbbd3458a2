import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

/** On a phone the platform hides a covered screen, and keeps its layout and scroll position. */
export const STACK_COVERING: NativeStackNavigationOptions = {};
export const DETACH_COVERED_TABS = true;

export function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return children;
}
