import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { color, hues, radius, space, type Hue } from '@/constants/theme';
import { AppText } from './AppText';
import { Note } from './Note';
import { PlainView } from './Plain';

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
    <PlainView role="list">
      {steps.map(({ key, title, meta, note, hue = 'accent', upcoming, extra }, index) => {
        const last = index === steps.length - 1;
        return (
          <PlainView key={key} role="listitem" style={styles.step}>
            <PlainView style={styles.rail}>
              <PlainView
                style={[
                  styles.dot,
                  upcoming ? styles.hollow : { backgroundColor: hues[hue].ink, borderColor: hues[hue].fill },
                ]}
              />
              {!last && <PlainView style={styles.line} />}
            </PlainView>
            <PlainView style={[styles.words, !last && styles.spaced]}>
              <AppText variant={upcoming ? 'body' : 'strong'} tone={upcoming ? 'muted' : 'text'}>
                {title}
              </AppText>
              {meta ? (
                <AppText variant="meta" tone="muted">
                  {meta}
                </AppText>
              ) : null}
              {note ? (
                <PlainView style={styles.note}>
                  <Note hue={hue}>{note}</Note>
                </PlainView>
              ) : null}
              {extra}
            </PlainView>
          </PlainView>
        );
      })}
    </PlainView>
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
