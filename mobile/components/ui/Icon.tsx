import Ionicons from '@expo/vector-icons/Ionicons';
import { isLoaded, loadAsync } from 'expo-font';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { color as palette } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

const FAMILY = Ionicons.getFontFamily();
// The web build has a font of only the icons that the source names, so write each name in full.
const FONT = Platform.OS === 'web' && !__DEV__ ? { [FAMILY]: '/app/icons.woff2' } : Ionicons.font;
let loading: Promise<void> | undefined;
let ready = false;

function whenFontLoads(redraw: () => void): () => void {
  if (!ready) {
    loading ??= loadAsync(FONT).finally(() => {
      ready = isLoaded(FAMILY);
      loading = undefined;
    });
    loading.then(redraw, redraw);
  }
  return () => undefined;
}

/**
 * Always decorative: the control or the text beside it carries the name. It is one Text rather than the library's
 * three components, since a screen draws dozens. Its box holds the place while the font loads.
 */
export function Icon({ name, size = 18, color = palette.muted }: IconProps): ReactElement {
  // A browser swaps the font in by itself, so there the icons need no second drawing.
  const drawable = useSyncExternalStore(whenFontLoads, () => ready || Platform.OS === 'web');
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { width: size, height: size, fontSize: size, lineHeight: size, color }]}
    >
      {drawable && String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: FAMILY,
    flexShrink: 0,
    textAlign: 'center',
    userSelect: 'none',
    includeFontPadding: false,
  },
});
