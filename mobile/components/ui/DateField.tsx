import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { showDate } from '@rqa/domain/calendar';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { color } from '@/constants/theme';
import { calendarDayOf, noonOf } from '@/utils/pickerDate';
import { Button } from './Button';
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
  // The day that the picker shows, or null while it is shut.
  const [shown, setShown] = useState<Date | null>(null);
  const name = accessibleName ?? field.label;
  const toggle = (): void => {
    Keyboard.dismiss();
    setShown(shown ? null : noonOf(value ?? todayWithin(min, max)));
  };
  const pick = (date: Date, stayOpen: boolean): void => {
    setShown(stayOpen ? date : null);
    onChange(calendarDayOf(date));
  };
  // Inline on iOS, since a second modal could not open over a sheet. That calendar reports each turn of
  // its month wheel but no tap on the day already marked, so Done closes it. Android has its own dialog.
  const inline = Platform.OS === 'ios';
  const range = { minimumDate: min ? noonOf(min) : undefined, maximumDate: max ? noonOf(max) : undefined };
  return (
    <Field {...field}>
      <View
        style={[
          inputLook.box,
          shown && inputLook.focused,
          Boolean(field.error) && inputLook.invalid,
          disabled && inputLook.disabled,
        ]}
      >
        <PickerButton
          name={name}
          text={value ? showDate(value) : undefined}
          placeholder="Choose a date"
          icon="calendar-outline"
          expanded={shown !== null}
          disabled={disabled}
          testID={testID}
          onPress={toggle}
        />
        {clearable && value && !disabled ? (
          <IconButton icon="close" label={`Clear ${name}`} onPress={() => onChange(null)} />
        ) : null}
      </View>
      {shown && inline && (
        <>
          <DateTimePicker
            mode="date"
            display="inline"
            value={shown}
            {...range}
            accentColor={color.accent}
            onValueChange={(_event, date) => pick(date, true)}
          />
          <Button label="Done" variant="outline" compact onPress={() => pick(shown, false)} />
        </>
      )}
      {shown && !inline && (
        <DateDialog
          value={shown}
          {...range}
          onClose={(date) => (date ? pick(date, false) : setShown(null))}
        />
      )}
    </Field>
  );
}

interface DateDialogProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onClose: (picked?: Date) => void;
}

/** Opens Android's dialog once. The library's own component opens it again, on the first day, at every render. */
function DateDialog({ onClose, ...dates }: DateDialogProps): null {
  const close = useEffectEvent(onClose);
  const [opening] = useState(dates);
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...opening,
      onValueChange: (_event, date) => close(date),
      onDismiss: () => close(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [opening]);
  return null;
}

function todayWithin(min?: string, max?: string): string {
  const today = calendarDayOf(new Date());
  if (min && today < min) return min;
  return max && today > max ? max : today;
}
