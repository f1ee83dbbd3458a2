import { Component, type ReactNode } from 'react';

import { ScreenFailure } from '@/components/shared/frames/ScreenStates';
import { dropRestoredData } from '@/hooks/cache/restoredData';

interface Props {
  children: ReactNode;
  onBack?: () => void;
}

/** Keeps a fault in one screen from blanking the app. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(): void {
    void dropRestoredData().then((dropped) => dropped && this.setState({ crashed: false }));
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <ScreenFailure
        message="This screen met a fault. Your drafts and unsent messages are kept."
        onRetry={() => this.setState({ crashed: false })}
        onBack={this.props.onBack}
      />
    );
  }
}
