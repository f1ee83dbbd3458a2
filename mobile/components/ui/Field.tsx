import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, space, typeScale } from '@/constants/theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Where the label alone is ambiguous, such as "Quantity" on each of several lines. */
  accessibleName?: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

interface FieldFrameProps extends Omit<FieldProps, 'accessibleName'> {
  /** The id by which the input points at its hint or error. */
  messageId?: string;
  trackedLabel?: boolean;
  children: ReactNode;
}

/** The label above an input and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  messageId,
  trackedLabel,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant={trackedLabel ? 'caps' : 'label'} tone="secondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText key="error" id={messageId} role="alert" variant="meta" tone="reject">
          {error}
        </AppText>
      ) : hint ? (
        <AppText id={messageId} variant="meta" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The outline and text that every kind of input shares. */
export const inputLook = StyleSheet.create({
  box: {
    minHeight: size.touch + 2,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.inputBorder,
    borderRadius: radius.input,
  },
  focused: { borderColor: color.accent, boxShadow: `0 0 0 1px ${color.accent}` },
  invalid: { borderColor: color.reject, boxShadow: `0 0 0 1px ${color.reject}` },
  disabled: { backgroundColor: color.page, borderColor: color.faint },
  // The box shows the focus, so the browser's own ring is off.
  text: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: color.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

const styles = StyleSheet.create({ field: { gap: 6 } });
