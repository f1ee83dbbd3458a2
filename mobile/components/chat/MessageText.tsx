import { webLinksIn } from '@rqa/domain/message-pieces';
import { matchRanges, type TextRange } from '@rqa/domain/search';
import type { ReactElement, ReactNode } from 'react';
import { Linking, Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { hues } from '@/constants/theme';
import { showToast } from '@/services/device/toasts';

interface MessageTextProps extends Pick<TextProps, 'testID' | 'numberOfLines'> {
  text: string;
  /** What to highlight. */
  search?: string;
  /** Makes web links tappable, and is called when one is held. */
  onLinkHeld?: () => void;
}

export function openWebLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', 'Could not open the link', { detail: url }));
}

function linkProps(url: string, onLongPress: () => void): TextProps {
  // In a browser it is a real link, so that the keyboard and the status bar work.
  const anchor = { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } } as TextProps;
  return Platform.OS === 'web' ? anchor : { role: 'link', onPress: () => openWebLink(url), onLongPress };
}

/** Cuts `within` at the ranges, and draws the parts inside and outside them. */
function drawRanges<Range extends TextRange>(
  within: TextRange,
  ranges: Range[],
  inside: (range: Range) => ReactNode,
  outside: (range: TextRange) => ReactNode,
): ReactNode[] {
  const parts: ReactNode[] = [];
  let at = within.start;
  for (const range of ranges) {
    const [start, end] = [Math.max(range.start, within.start), Math.min(range.end, within.end)];
    if (start >= end) continue;
    parts.push(outside({ start: at, end: start }), inside({ ...range, start, end }));
    at = end;
  }
  return [...parts, outside({ start: at, end: within.end })];
}

/** The text exactly as written. Links and highlights change only its look. */
export function MessageText({ text, search, onLinkHeld, ...rest }: MessageTextProps): ReactElement {
  const matches = search ? matchRanges(text, search) : [];
  const links = onLinkHeld ? webLinksIn(text) : [];
  if (matches.length + links.length === 0) return <AppText {...rest}>{text}</AppText>;

  const plain = ({ start, end }: TextRange): string => text.slice(start, end);
  const match = (range: TextRange): ReactNode => (
    <Text key={range.start} testID="match" style={styles.match}>
      {plain(range)}
    </Text>
  );
  const highlighted = (range: TextRange): ReactNode => drawRanges(range, matches, match, plain);
  const link = (range: (typeof links)[number]): ReactNode => (
    <Text key={range.start} {...(onLinkHeld && linkProps(range.url, onLinkHeld))} style={styles.link}>
      {highlighted(range)}
    </Text>
  );
  return <AppText {...rest}>{drawRanges({ start: 0, end: text.length }, links, link, highlighted)}</AppText>;
}

const styles = StyleSheet.create({
  match: { backgroundColor: hues.amber.fill },
  link: {
    color: hues.blue.ink,
    textDecorationLine: 'underline',
    // Safari would answer a long press with its own menu.
    ...Platform.select({ web: { WebkitTouchCallout: 'none' } }),
  },
});
