import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { color } from '@/constants/theme';
import { KeyboardSafe } from './KeyboardSafe';
import { ignoringSecondTap } from './secondTap';
import { ParentModal, useModalTurn } from './useModalTurn';

export interface OverlayProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/** The dimmed layer on which a sheet rises. */
export function Overlay({ visible, onClose, onHidden, children }: OverlayProps): ReactElement {
  const { id, shown, onShow, onDismiss } = useModalTurn(visible);
  const dismissed = (): void => {
    onDismiss();
    onHidden?.();
  };
  return (
    <Modal
      isVisible={shown}
      onBackdropPress={ignoringSecondTap(onClose)}
      onBackButtonPress={onClose}
      // On iOS `onModalHide` comes before the native dismissal, which would take a picker opened then with it.
      {...(Platform.OS === 'ios' ? { onShow, onDismiss: dismissed } : { onModalHide: onHidden })}
      backdropColor={color.backdrop}
      backdropOpacity={1}
      animationInTiming={200}
      animationOutTiming={160}
      backdropTransitionInTiming={200}
      backdropTransitionOutTiming={160}
      useNativeDriverForBackdrop
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      style={styles.modal}
    >
      <KeyboardSafe accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.stage}>
        <ParentModal value={id}>{children}</ParentModal>
      </KeyboardSafe>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
