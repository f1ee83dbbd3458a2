import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, hues, radius, space, type Hue } from '@/constants/theme';
import { AppText } from './AppText';

interface NoteProps {
  children: string;
  label?: string;
  hue?: Hue;
  numberOfLines?: number;
}

/** Somebody's own words: requirements, a reason, an instruction. */
export function Note({ children, label, hue = 'accent', numberOfLines }: NoteProps): ReactElement {
  return (
    <View style={[styles.note, { borderLeftColor: hues[hue].ink }]}>
      {label ? (
        <AppText variant="label" style={{ color: hues[hue].ink }}>
          {label}
        </AppText>
      ) : null}
      <AppText tone="secondary" selectable={numberOfLines === undefined} numberOfLines={numberOfLines}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: color.page,
    borderLeftWidth: 3,
    borderTopRightRadius: radius.input,
    borderBottomRightRadius: radius.input,
  },
});
