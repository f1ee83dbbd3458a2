import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { color } from '@/constants/theme';

/** The platform's switch, as a picture only: ToggleRow takes the press. */
export function ToggleTrack({ on }: { on: boolean }): ReactElement {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        thumbColor={color.card}
        trackColor={{ true: color.accent, false: color.inputBorder }}
      />
    </View>
  );
}
