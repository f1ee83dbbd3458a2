import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import type { Write } from '../hooks/useWrite.ts';
import { Notice } from './Notice.tsx';

interface WriteFormProps {
  write: Write;
  onSubmit(): void;
  children?: ReactNode;
  /** Shown below the outcome, which is then in view of whoever pressed one. */
  buttons: ReactNode;
}

/** A form that is locked while its write is pending, says what became of it, and goes to the first wrong field. */
export function WriteForm({ write, onSubmit, children, buttons }: WriteFormProps): ReactElement {
  const form = useRef<HTMLFormElement>(null);
  const [attempts, setAttempts] = useState(0);
  useEffect(() => {
    form.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }, [attempts, write.pending]);

  return (
    <form
      ref={form}
      noValidate
      onChange={write.clearProblem}
      // Enter in a field would otherwise send a half-written quotation, which cannot be taken back.
      onKeyDown={(event) =>
        event.key === 'Enter' && event.target instanceof HTMLInputElement && event.preventDefault()
      }
      onSubmit={(event) => {
        event.preventDefault();
        setAttempts(attempts + 1);
        onSubmit();
      }}
    >
      <fieldset className="stack" disabled={write.pending}>
        {children}
        {write.unconfirmed && (
          <Notice hue="amber">
            Not confirmed yet. The desk is asking the server whether this was saved.
          </Notice>
        )}
        {write.problem && <Notice hue="red">{write.problem}</Notice>}
        <div className="buttons">{buttons}</div>
      </fieldset>
    </form>
  );
}
