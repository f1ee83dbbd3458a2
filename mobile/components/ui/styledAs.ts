import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

const toCss = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

/** For the web only: the props that make a bare element look like react-native-web's own, with this style. */
export function styledAs(
  kind: 'view' | 'text' | 'button',
  style: unknown,
): { className: string; style: CSSProperties | undefined } {
  const [className, inline] = toCss([resets[`${kind}$raw`], style]);
  return { className, style: inline ?? undefined };
}

// Not positioned, as the library's are: the browser gives every positioned element a paint layer of its own.
const box = { border: '0 solid black', boxSizing: 'border-box' };
const view = {
  ...box,
  display: 'flex',
  flexDirection: 'column',
  flexShrink: 0,
  alignContent: 'flex-start',
  minHeight: 0,
  minWidth: 0,
};

// With `$raw` the library makes one class of each, which other styles override.
const resets = StyleSheet.create({
  view$raw: view,
  button$raw: {
    ...view,
    position: 'relative',
    alignItems: 'stretch',
    margin: 0,
    padding: 0,
    backgroundColor: 'transparent',
    touchAction: 'manipulation',
  },
  text$raw: {
    ...box,
    display: 'inline',
    color: 'black',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
} as Record<string, object>);
