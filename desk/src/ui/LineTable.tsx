import type { ReactElement, ReactNode } from 'react';

export interface ShownLine {
  key: string;
  description: string;
  details: string[];
  total?: string;
}

export function LineTable({ lines, children }: { lines: ShownLine[]; children?: ReactNode }): ReactElement {
  return (
    <div className="card">
      <ol className="lines">
        {lines.map(({ key, description, details, total }, index) => (
          <li key={key} className="row">
            <span className="tile">{index + 1}</span>
            <span className="grow">
              <strong>{description}</strong>
              <span className="meta block">{details.filter(Boolean).join(' · ')}</span>
            </span>
            <strong>{total}</strong>
          </li>
        ))}
      </ol>
      {children}
    </div>
  );
}
