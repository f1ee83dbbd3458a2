import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface FailedStateProps {
  title?: string;
  cause: string;
  onRetry: () => void;
  retrying?: boolean;
}

export function FailedState({
  title = 'Could not load',
  cause,
  onRetry,
  retrying,
}: FailedStateProps): ReactElement {
  useAnnouncement(`${title}. ${cause}`);
  return (
    <View role="alert">
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        message={cause}
        action={{ label: 'Retry', icon: 'refresh', variant: 'accent', busy: retrying, onPress: onRetry }}
      />
    </View>
  );
}
