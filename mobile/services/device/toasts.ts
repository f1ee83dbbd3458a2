import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'error' | 'info';

interface ToastExtras {
  detail?: string;
  onPress?: () => void;
}

export function showToast(tone: ToastTone, message: string, { detail, onPress }: ToastExtras = {}): void {
  Toast.show({
    type: tone,
    text1: message,
    text2: detail,
    visibilityTime: tone === 'success' ? 2_500 : 5_000,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}
