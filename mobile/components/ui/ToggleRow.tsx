import type { ReactElement } from 'react';
import { IconRow, type IconRowProps } from './IconRow';
import { ToggleTrack } from './ToggleTrack';

interface ToggleRowProps extends Pick<
  IconRowProps,
  'label' | 'detail' | 'icon' | 'hue' | 'disabled' | 'accessibleName' | 'testID'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch. The whole row is the control, so a thumb cannot miss it. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactElement {
  return (
    <IconRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<ToggleTrack on={value} />}
    />
  );
}
