import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** Whether the screen is in front. It turns false a moment late, so that the screen that covers it is painted first. */
export function useInView(): boolean {
  const navigation = useNavigation();
  const [inView, setInView] = useState(() => navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      setInView(true);
      return () => startTransition(() => setInView(false));
    }, []),
  );
  return inView;
}
