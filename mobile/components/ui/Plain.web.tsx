import { createContext, isValidElement, use, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';

// react-native-web prepares every View and Text for touches, measuring and a hundred attributes, which is a good
// part of the time that a screen takes to draw. One that has only a style needs none of that.

const toCss = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

const isEmpty = (props: object): boolean => Object.values(props).every((value) => value === undefined);

export function PlainView(props: ViewProps): ReactElement {
  const { style, children, testID, ...rest } = props;
  if (!isEmpty(rest)) return <View {...props} />;
  const [className, inline] = toCss([resets.view$raw, style]);
  return (
    <div className={className} style={inline ?? undefined} data-testid={testID}>
      {children}
    </div>
  );
}

/** Text within text is left to the library, which keeps it in one line of reading. */
const InsideText = createContext(false);

export function PlainText(props: TextProps): ReactElement {
  const {
    style,
    children,
    testID,
    'aria-hidden': hidden,
    allowFontScaling,
    maxFontSizeMultiplier,
    ...rest
  } = props;
  const nested = use(InsideText);
  if ([children].flat().some(isValidElement)) {
    return (
      <InsideText value>
        <Text {...props} />
      </InsideText>
    );
  }
  if (nested || !isEmpty(rest)) return <Text {...props} />;
  const [className, inline] = toCss([resets.text$raw, style]);
  return (
    <div
      dir="auto"
      className={className}
      style={inline ?? undefined}
      data-testid={testID}
      aria-hidden={hidden}
    >
      {children}
    </div>
  );
}

// Not positioned, as the library's are: the browser gives every positioned element a paint layer of its own.
const box = { border: '0 solid black', boxSizing: 'border-box' };

// What the library's own components start from. With `$raw` it makes one class of each, which other styles override.
const resets = StyleSheet.create({
  view$raw: {
    ...box,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minHeight: 0,
    minWidth: 0,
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
} as Record<'view$raw' | 'text$raw', object>);
