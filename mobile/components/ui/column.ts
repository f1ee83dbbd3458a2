import { StyleSheet, type ViewStyle } from 'react-native';
import { size } from '@/constants/theme';

/** Full width on a phone; a centred column on tablets and desktops. */
export const { column } = StyleSheet.create<{ column: ViewStyle }>({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
