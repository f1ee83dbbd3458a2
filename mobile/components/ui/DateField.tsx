import DateTimePicker from '@react-native-community/datetimepicker';
import { showDate } from '@rqa/domain/calendar';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { color } from '@/constants/theme';
import { calendarDayOf, noonOf } from '@/utils/pickerDate';
import { Field, inputLook, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { PickerButton } from './PickerButton';

export interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD, as are min and max. */
  value: string | null;
  onChange: (value: string | null) => void;
  min?: string;
  max?: string;
  clearable?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function DateField({
  accessibleName,
  value,
  onChange,
  min,
  max,
  clearable,
  disabled,
  testID,
  ...field
}: DateFieldProps): ReactElement {
  // The day on which the picker opened, or null while it is shut.
  const [openedOn, setOpenedOn] = useState<Date | null>(null);
  const name = accessibleName ?? field.label;
  const toggle = (): void => {
    Keyboard.dismiss();
    setOpenedOn(openedOn ? null : value ? noonOf(value) : new Date());
  };
  return (
    <Field {...field}>
      <View
        style={[
          inputLook.box,
          openedOn && inputLook.focused,
          Boolean(field.error) && inputLook.invalid,
          disabled && inputLook.disabled,
        ]}
      >
        <PickerButton
          name={name}
          text={value ? showDate(value) : undefined}
          placeholder="Choose a date"
          icon="calendar-outline"
          expanded={openedOn !== null}
          disabled={disabled}
          testID={testID}
          onPress={toggle}
        />
        {clearable && value && !disabled ? (
          <IconButton icon="close" label={`Clear ${name}`} onPress={() => onChange(null)} />
        ) : null}
      </View>
      {/* Inline on iOS, since a second modal could not open over a sheet. Android shows its own dialog. */}
      {openedOn && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={openedOn}
          minimumDate={min ? noonOf(min) : undefined}
          maximumDate={max ? noonOf(max) : undefined}
          accentColor={color.accent}
          onDismiss={() => setOpenedOn(null)}
          onValueChange={(_event, date) => {
            setOpenedOn(null);
            onChange(calendarDayOf(date));
          }}
        />
      )}
    </Field>
  );
}
