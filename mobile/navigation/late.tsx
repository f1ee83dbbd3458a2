import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { ScreenFailure, ScreenWait } from '@/components/shell/ScreenStates';

type LateScreens = typeof import('./lateScreens');

let loaded: LateScreens | null = null;

export async function loadLateScreens(): Promise<LateScreens> {
  return (loaded ??= await import('./lateScreens'));
}

/**
 * A screen whose code loads after the first one has painted. `React.lazy` is not used: it holds its
 * fallback for 300 ms, and never tries a failed load again.
 */
export function late<Name extends keyof LateScreens>(name: Name): LateScreens[Name] {
  function LateScreen(props: object): ReactElement {
    const [screens, setScreens] = useState(loaded);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      if (!screens && !failed) loadLateScreens().then(setScreens, () => setFailed(true));
    }, [screens, failed]);

    if (failed) {
      const message = 'This screen could not be loaded. Check your connection, or reload the page.';
      return <ScreenFailure message={message} onRetry={() => setFailed(false)} />;
    }
    if (!screens) return <ScreenWait />;
    const Loaded = screens[name] as ComponentType<object>;
    return <Loaded {...props} />;
  }
  return LateScreen as LateScreens[Name];
}
