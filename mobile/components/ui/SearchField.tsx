import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { color, space } from '@/constants/theme';
import { inputLook } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'maxLength' | 'onSubmitEditing' | 'testID'
> {
  /** Its name, and its placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder = label, ...input }: SearchFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputLook.box, styles.box, focused && inputLook.focused]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={color.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[inputLook.text, styles.text]}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label="Clear search"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: space.md },
  text: { paddingHorizontal: space.sm },
});
