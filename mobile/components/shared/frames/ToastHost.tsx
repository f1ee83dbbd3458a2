import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { toastLooks } from '@/components/ui/toastLooks';
import { space } from '@/constants/theme';

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastLooks} topOffset={top + space.sm} />;
}
