import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface InnerHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** IconButtons, in the square variant. */
  actions?: ReactNode;
}

export function InnerHeader({ title, subtitle, onBack, actions }: InnerHeaderProps): ReactElement {
  const [firstWord = ''] = title.split(' ');
  return (
    <HeaderBar
      left={<IconButton icon="chevron-back" label="Back" variant="square" onPress={onBack} />}
      right={actions}
    >
      <AppText variant="barTitle" heading={1} align="center">
        <AppText variant="barTitle" tone="accent">
          {firstWord}
        </AppText>
        {title.slice(firstWord.length)}
      </AppText>
      {subtitle ? (
        <AppText variant="barDetail" tone="muted" align="center" numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : null}
    </HeaderBar>
  );
}
