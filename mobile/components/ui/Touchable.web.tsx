import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { styledAs } from './styledAs';
import type { TouchableProps } from './Touchable';

/** The browser's own button, which needs no render to show a press or the focus. `index.html` styles the press. */
export function Touchable({ style, onPress, onLongPress, testID, ...rest }: TouchableProps): ReactElement {
  return (
    <button
      type="button"
      data-testid={testID}
      onClick={onPress && (() => onPress())}
      {...rest}
      {...styledAs('button', [styles.target, style])}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: size.touch, minWidth: size.touch } });
