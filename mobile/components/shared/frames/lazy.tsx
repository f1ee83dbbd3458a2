import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { FailedState } from '@/components/ui/FailedState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Sheet } from '@/components/ui/Sheet';
import type * as lazyScript from '@/navigation/lazyScreens';

import { ScreenFailure, ScreenWait } from './ScreenStates';

type LazyScript = typeof lazyScript;

interface PlaceholderProps<Props> {
  /** Those of the component that is awaited. */
  props: Props;
  /** Set once loading has failed. */
  retry?: () => void;
}

const NOT_LOADED = 'This could not be loaded. Check your connection, or reload the page.';

let importScript: () => Promise<LazyScript>;
let loaded: LazyScript | null = null;

/** The importer is handed over at start-up, since the script holds screens and a component may not import those. */
export function provideLazyScript(importer: typeof importScript): void {
  importScript = importer;
}

export async function loadLazyScript(): Promise<LazyScript> {
  return (loaded ??= await importScript());
}

/**
 * A component whose code loads after the first screen has painted. `React.lazy` is not used: it holds its
 * fallback for 300 ms, and never tries a failed load again.
 */
export function lazyComponent<Name extends keyof LazyScript, Props extends object>(
  name: Name,
  Placeholder: ComponentType<PlaceholderProps<Props>>,
): LazyScript[Name] {
  function Lazy(props: Props): ReactElement {
    const [script, setScript] = useState(loaded);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      if (!script && !failed) loadLazyScript().then(setScript, () => setFailed(true));
    }, [script, failed]);

    if (!script) return <Placeholder props={props} retry={failed ? () => setFailed(false) : undefined} />;
    const Loaded = script[name] as ComponentType<object>;
    return <Loaded {...props} />;
  }
  return Lazy as LazyScript[Name];
}

function ScreenPlaceholder({ retry }: PlaceholderProps<object>): ReactElement {
  return retry ? <ScreenFailure message={NOT_LOADED} onRetry={retry} /> : <ScreenWait />;
}

function SheetPlaceholder({ props, retry }: PlaceholderProps<{ onClose: () => void }>): ReactElement {
  return (
    <Sheet visible title={retry ? 'Not loaded' : 'Loading…'} onClose={props.onClose}>
      {retry ? <FailedState cause={NOT_LOADED} onRetry={retry} /> : <LoadingState cards={1} />}
    </Sheet>
  );
}

export function lazyScreen<Name extends keyof LazyScript>(name: Name): LazyScript[Name] {
  return lazyComponent(name, ScreenPlaceholder);
}

/** For a sheet with a form on a screen of the first script, which has no zod or react-hook-form. */
export function lazySheet<Name extends keyof LazyScript>(name: Name): LazyScript[Name] {
  return lazyComponent(name, SheetPlaceholder);
}
