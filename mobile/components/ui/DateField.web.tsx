import { useId, useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { color, space, typeScale } from '@/constants/theme';
import type { DateFieldProps } from './DateField';
import { Field, inputLook } from './Field';
import { IconButton } from './IconButton';

// Without a maximum, browsers accept six-digit years.
const LAST_DAY = '9999-12-31';

export function DateField({
  accessibleName,
  value,
  onChange,
  min,
  max = LAST_DAY,
  clearable,
  disabled,
  testID,
  ...field
}: DateFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const messageId = useId();
  const name = accessibleName ?? field.label;
  return (
    <Field {...field} messageId={messageId}>
      <View
        style={[
          inputLook.box,
          focused && inputLook.focused,
          Boolean(field.error) && inputLook.invalid,
          disabled && inputLook.disabled,
        ]}
      >
        <input
          type="date"
          aria-label={name}
          aria-invalid={Boolean(field.error)}
          aria-describedby={field.error || field.hint ? messageId : undefined}
          data-testid={testID}
          value={value ?? ''}
          min={min}
          max={max}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value || null)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...input, color: value ? color.text : color.muted }}
        />
        {clearable && value && !disabled ? (
          <IconButton icon="close" label={`Clear ${name}`} onPress={() => onChange(null)} />
        ) : null}
      </View>
    </Field>
  );
}

const input: CSSProperties = {
  ...typeScale.input,
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: `${space.sm}px ${space.xs}px ${space.sm}px ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
