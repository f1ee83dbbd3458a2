import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color } from '@/constants/theme';
import { PlainView } from './Plain';

export function Hairline(): ReactElement {
  return <PlainView style={styles.line} />;
}

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: color.hairline } });
