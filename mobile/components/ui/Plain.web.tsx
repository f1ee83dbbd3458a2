import { createContext, isValidElement, use, type ReactElement } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';
import { styledAs } from './styledAs';

// react-native-web prepares every View and Text for touches, measuring and a hundred attributes, which is a good
// part of the time that a screen takes to draw. One that has only a style needs none of that.

const isEmpty = (props: object): boolean => Object.values(props).every((value) => value === undefined);

export function PlainView(props: ViewProps): ReactElement {
  const { style, children, testID, ...rest } = props;
  if (!isEmpty(rest)) return <View {...props} />;
  return (
    <div {...styledAs('view', style)} data-testid={testID}>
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
  return (
    <div dir="auto" {...styledAs('text', style)} data-testid={testID} aria-hidden={hidden}>
      {children}
    </div>
  );
}
