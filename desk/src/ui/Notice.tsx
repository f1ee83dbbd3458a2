import type { ReactElement, ReactNode } from 'react';

export type Hue = 'amber' | 'blue' | 'green' | 'red';

export function Notice({ hue, children }: { hue: Hue; children: ReactNode }): ReactElement {
  return (
    <div className={`notice ${hue}`} role={hue === 'red' ? 'alert' : 'status'}>
      {children}
    </div>
  );
}
