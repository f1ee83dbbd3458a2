import { LIMITS } from '@rqa/domain/limits';
import type { ReactElement } from 'react';

import { Pill } from '@/components/ui/Pill';

export function UnreadPill({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  const shown = count >= LIMITS.countCap ? `${LIMITS.countCap - 1}+` : count;
  return <Pill label={`${shown} unread`} hue="accent" icon="chatbubble" />;
}
