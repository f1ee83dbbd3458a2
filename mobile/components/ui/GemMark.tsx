import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

export function GemMark({ size = 24 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image source={require('@/assets/mark.png')} style={{ width: size, height: size }} />
    </View>
  );
}
