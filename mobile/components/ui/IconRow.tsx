import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space, type Hue } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconRowProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'role' | 'aria-checked' | 'testID'
> {
  label: string;
  detail?: string;
  /** Cuts the label, where a press leads to its whole text. */
  maxLines?: number;
  icon?: IconName;
  hue?: Hue;
  /** Takes the place of a pressable row's chevron; null leaves it out. */
  trailing?: ReactNode;
  accessibleName?: string;
}

export function IconRow({
  label,
  detail,
  maxLines,
  icon,
  hue,
  trailing,
  accessibleName,
  ...control
}: IconRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconCircle icon={icon} hue={hue} />}
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={maxLines}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="meta" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && control.onPress ? (
        <Icon name="chevron-forward" size={16} color={color.inputBorder} />
      ) : (
        trailing
      )}
    </>
  );
  return control.onPress ? (
    <Touchable
      {...control}
      aria-label={accessibleName}
      style={[styles.row, control.disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={control.testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm + 2,
  },
  words: { flex: 1, gap: space.xxs },
  disabled: { opacity: 0.5 },
});
