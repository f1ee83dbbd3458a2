import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FailedState } from '@/components/ui/FailedState';
import { Screen } from '@/components/ui/Screen';
import { color } from '@/constants/theme';

export function ScreenWait(): ReactElement {
  return (
    <Screen>
      <ActivityIndicator aria-label="Loading" size="large" color={color.accent} style={styles.spinner} />
    </Screen>
  );
}

interface ScreenFailureProps {
  message: string;
  onRetry: () => void;
  onBack?: () => void;
}

export function ScreenFailure({ message, onRetry, onBack }: ScreenFailureProps): ReactElement {
  return (
    <Screen>
      <FailedState title="Could not show this screen" cause={message} onRetry={onRetry} />
      {onBack && <Button label="Go back" variant="plain" onPress={onBack} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
