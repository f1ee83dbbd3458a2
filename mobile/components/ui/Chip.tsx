import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, hues, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A button acts; a radio is one of several; a checkbox is any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  /** As text where it is not exact, such as "99+". */
  count?: number | string;
  icon?: IconName;
  /** The sky look with a cross, for a filter that a press takes away. */
  removable?: boolean;
  disabled?: boolean;
  accessibleName?: string;
}

/** Drawn 34 high inside a 44-high target, so rows of chips need no gap between them. */
export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  count,
  icon,
  removable,
  disabled,
  accessibleName,
}: ChipProps): ReactElement {
  const ink = removable ? hues.sky.ink : selected ? color.inverse : color.secondary;
  const leading = role === 'checkbox' && selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={accessibleName ?? (count === undefined ? label : `${label}, ${count}`)}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.chip, selected && styles.selected, removable && styles.removable]}>
        {leading && <Icon name={leading} size={14} color={ink} />}
        <AppText variant="label" style={{ color: ink }}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="meta" tone={selected ? 'inverseMuted' : 'muted'} figures style={styles.count}>
            {count.toLocaleString()}
          </AppText>
        )}
        {removable && <Icon name="close" size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.card,
  },
  selected: { backgroundColor: color.accent, borderColor: color.accent },
  removable: { backgroundColor: hues.sky.fill, borderColor: hues.sky.fill },
  count: { flexShrink: 0 },
  disabled: { opacity: 0.5 },
});
