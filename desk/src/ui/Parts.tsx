import { dateIn, showDate } from '@rqa/domain/calendar';
import type { ReactElement, ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="stack" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** `status` picks the colour: see desk.css. */
export function StatusPill({ status, label }: { status: string; label: string }): ReactElement {
  return <span className={`pill ${status}`}>{label}</span>;
}

/** Someone's own words, shown as typed. Nothing if there are none. */
export function Quoted({ label, text }: { label: string; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <div className="note">
      <strong>{label}</strong>
      <p className="typed">{text}</p>
    </div>
  );
}

export function Facts({ facts }: { facts: Record<string, string | null> }): ReactElement {
  return (
    <dl>
      {Object.entries(facts).map(
        ([label, value]) =>
          value && (
            <div key={label} className="row">
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ),
      )}
    </dl>
  );
}

const CLOCK = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });

/** "31 Mar 2027, 14:05", in this device's time zone. */
export function momentText(at: number): string {
  return `${showDate(dateIn(CLOCK.resolvedOptions().timeZone, at))}, ${CLOCK.format(at)}`;
}
