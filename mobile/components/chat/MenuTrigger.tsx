import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/constants/theme';

import type { ChatEntry } from './chatRows';
import { LongPressArea } from './LongPressArea';

export interface MenuTriggerProps {
  entry: ChatEntry;
  onMenu: () => void;
  children: ReactNode;
}

/** A bubble that answers a long press, and the margin that keeps it to its own side. */
export function MenuTrigger({ entry, onMenu, children }: MenuTriggerProps): ReactElement {
  return (
    <>
      <LongPressArea gestureId={`hold-${entry.clientId}`} onHold={onMenu}>
        {children}
      </LongPressArea>
      <View style={styles.margin} />
    </>
  );
}

const styles = StyleSheet.create({ margin: { width: size.touch } });
