import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Field, inputLook, type FieldProps } from './Field';
import { OptionSheet, type Option } from './OptionSheet';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Value> extends FieldProps {
  /** To let the choice be undone, begin with `{ value: null, label: 'Any' }`. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
  testID?: string;
}

export function SelectField<Value extends string | number | null>({
  accessibleName,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  disabled,
  testID,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      <View
        style={[inputLook.box, Boolean(field.error) && inputLook.invalid, disabled && inputLook.disabled]}
      >
        <PickerButton
          name={accessibleName ?? field.label}
          text={options.find((option) => option.value === value)?.label}
          placeholder={placeholder}
          icon="chevron-down"
          expanded={open}
          disabled={disabled}
          testID={testID}
          onPress={() => setOpen(true)}
        />
        <OptionSheet
          visible={open}
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      </View>
    </Field>
  );
}
