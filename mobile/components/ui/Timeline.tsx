import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, hues, radius, space, type Hue } from '@/constants/theme';
import { AppText } from './AppText';
import { Note } from './Note';

export interface TimelineStep {
  key: string;
  title: string;
  /** Who and when. */
  meta?: string;
  note?: string | null;
  hue?: Hue;
  /** A step not reached yet: hollow and muted. */
  upcoming?: boolean;
  /** Shown under the note, such as a Compare button. */
  extra?: ReactNode;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  return (
    <View role="list">
      {steps.map(({ key, title, meta, note, hue = 'accent', upcoming, extra }, index) => {
        const last = index === steps.length - 1;
        return (
          <View key={key} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  upcoming ? styles.hollow : { backgroundColor: hues[hue].ink, borderColor: hues[hue].fill },
                ]}
              />
              {!last && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !last && styles.spaced]}>
              <AppText variant={upcoming ? 'body' : 'strong'} tone={upcoming ? 'muted' : 'text'}>
                {title}
              </AppText>
              {meta ? (
                <AppText variant="meta" tone="muted">
                  {meta}
                </AppText>
              ) : null}
              {note ? (
                <View style={styles.note}>
                  <Note hue={hue}>{note}</Note>
                </View>
              ) : null}
              {extra}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.sm + 2 },
  rail: { alignItems: 'center', paddingTop: space.xxs, gap: space.xxs },
  dot: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 3 },
  hollow: { borderWidth: 2, borderColor: color.faint },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: color.hairline },
  words: { flex: 1, gap: space.xxs },
  spaced: { paddingBottom: space.card },
  note: { marginTop: space.xs },
});
