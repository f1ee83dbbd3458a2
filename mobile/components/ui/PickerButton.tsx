import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  name: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  expanded: boolean;
  disabled?: boolean;
  onPress: () => void;
  testID?: string;
}

/** The inside of a field whose value is picked rather than typed. */
export function PickerButton({
  name,
  text,
  placeholder,
  icon,
  expanded,
  ...control
}: PickerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${name}: ${text ?? placeholder}`}
      aria-expanded={expanded}
      style={styles.button}
      {...control}
    >
      <AppText variant="input" tone={text ? 'text' : 'muted'}>
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
