import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color } from '@/constants/theme';

export function Hairline(): ReactElement {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: color.hairline } });
