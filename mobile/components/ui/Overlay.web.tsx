import { useLayoutEffect, type ReactElement } from 'react';
import { Modal, StyleSheet, View, type ViewStyle } from 'react-native';
import { color } from '@/constants/theme';
import type { OverlayProps } from './Overlay';
import { ignoringSecondTap } from './secondTap';

/** react-native-web's Modal traps the focus, gives it back on closing, and closes on Escape. */
export function Overlay({ visible, label, onClose, onHidden, children }: OverlayProps): ReactElement {
  useLayoutEffect(() => (visible ? ignorePressInProgress() : undefined), [visible]);
  return (
    <Modal transparent visible={visible} aria-label={label} onRequestClose={onClose} onDismiss={onHidden}>
      <div aria-hidden onClick={ignoringSecondTap(onClose)} style={backdrop} />
      <View style={styles.stage}>{children}</View>
    </Modal>
  );
}

/** After a long press, lifting the finger would click whatever has just appeared under it, and a mouse what it held. */
function ignorePressInProgress(): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  const stop = (): void => listening.abort();
  document.addEventListener('touchstart', stop, options);
  document.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), options);
  document.addEventListener('mousedown', stop, options);
  document.addEventListener('click', (event) => event.detail > 0 && event.stopPropagation(), options);
  return stop;
}

const backdrop = { position: 'absolute', inset: 0, background: color.backdrop } as const;

const rise = {
  animationKeyframes: [{ from: { transform: 'translateY(32px)' }, to: { transform: 'translateY(0)' } }],
  animationDuration: matchMedia('(prefers-reduced-motion)').matches ? '0ms' : '140ms',
  animationTimingFunction: 'ease-out',
} as ViewStyle;

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none', ...rise },
});
