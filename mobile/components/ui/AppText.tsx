import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { color, maxTextScale, typeScale, type TypeVariant } from '@/constants/theme';

export type Tone = keyof typeof tones;

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  /** Digits of equal width, for amounts that line up or change as one types. */
  figures?: boolean;
}

const scaleLimits: Partial<Record<TypeVariant, number>> = maxTextScale;

export function AppText({
  variant = 'body',
  tone = 'text',
  align,
  heading,
  figures,
  style,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={scaleLimits[variant]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.base,
        variants[variant],
        tones[tone],
        align && styles[align],
        figures && styles.figures,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const tones = StyleSheet.create({
  text: { color: color.text },
  secondary: { color: color.secondary },
  muted: { color: color.muted },
  accent: { color: color.accent },
  approve: { color: color.approve },
  revise: { color: color.revise },
  reject: { color: color.reject },
  inverse: { color: color.inverse },
  inverseMuted: { color: color.inverseMuted },
});

const styles = StyleSheet.create({
  // In a row, text wraps rather than pushing its neighbours off the screen.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'] },
});
