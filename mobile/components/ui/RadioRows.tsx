import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { color } from '@/constants/theme';

import { Hairline } from './Hairline';
import { Icon } from './Icon';
import { IconRow } from './IconRow';
import type { Option } from './OptionSheet';

interface RadioRowsProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioRows<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: RadioRowsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const checked = option.value === value;
        return (
          <Fragment key={String(option.value)}>
            {index > 0 && <Hairline />}
            <IconRow
              role="radio"
              aria-checked={checked}
              label={option.label}
              detail={option.detail}
              onPress={() => onChange(option.value)}
              trailing={
                <Icon
                  name={checked ? 'checkmark-circle' : 'ellipse-outline'}
                  size={22}
                  color={checked ? color.accent : color.inputBorder}
                />
              }
            />
          </Fragment>
        );
      })}
    </View>
  );
}
