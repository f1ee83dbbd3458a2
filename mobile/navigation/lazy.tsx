import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { ScreenFailure, ScreenWait } from '@/components/shared/frames/ScreenStates';

type LazyScreens = typeof import('./lazyScreens');

let loaded: LazyScreens | null = null;

export async function loadLazyScreens(): Promise<LazyScreens> {
  return (loaded ??= await import('./lazyScreens'));
}

/**
 * A screen whose code loads after the first one has painted. `React.lazy` is not used: it holds its
 * fallback for 300 ms, and never tries a failed load again.
 */
export function lazyScreen<Name extends keyof LazyScreens>(name: Name): LazyScreens[Name] {
  function LazyScreen(props: object): ReactElement {
    const [screens, setScreens] = useState(loaded);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      if (!screens && !failed) loadLazyScreens().then(setScreens, () => setFailed(true));
    }, [screens, failed]);

    if (failed) {
      const message = 'This screen could not be loaded. Check your connection, or reload the page.';
      return <ScreenFailure message={message} onRetry={() => setFailed(false)} />;
    }
    if (!screens) return <ScreenWait />;
    const Loaded = screens[name] as ComponentType<object>;
    return <Loaded {...props} />;
  }
  return LazyScreen as LazyScreens[Name];
}
