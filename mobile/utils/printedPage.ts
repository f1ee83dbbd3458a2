import { color } from '@/constants/theme';

export interface Markup {
  markup: string;
}
type Part = string | number | Markup | Markup[];

function toMarkup(part: Part): string {
  if (Array.isArray(part)) return part.map(toMarkup).join('');
  if (typeof part === 'object') return part.markup;
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Everything put into this template is escaped, unless it came from this template too. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: String.raw({ raw: strings }, ...parts.map(toMarkup)) };
}

const STYLE = markup`
  @page { size: A4; margin: 16mm; }
  body { margin: 0; color: ${color.text}; font: 11pt/1.45 system-ui, Roboto, 'Noto Sans', sans-serif; }
  h1 { margin: 0 0 12pt; color: ${color.accent}; font-size: 20pt; }
  h2 { margin: 16pt 0 6pt; font-size: 10pt; letter-spacing: 0.06em; text-transform: uppercase; }
  h3 { margin: 0; font-size: 11pt; break-inside: avoid; break-after: avoid; }
  h3 small { font-weight: 400; }
  section { padding: 6pt 0; border-top: 1px solid ${color.hairline}; }
  dl { display: grid; grid-template-columns: max-content 1fr; gap: 3pt 14pt; margin: 0; }
  dt, small { color: ${color.muted}; }
  dd, p { margin: 0; }
  dd, p, h3, .words { white-space: pre-wrap; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 6pt; border-bottom: 1px solid ${color.hairline}; text-align: left; vertical-align: top; }
  th { border-bottom: 2px solid ${color.accent}; color: ${color.accent}; font-size: 9pt; }
  .figure { text-align: right; white-space: nowrap; }
  .total td { border: 0; color: ${color.accent}; font-size: 13pt; font-weight: 800; }`;

export type FactRow = readonly [label: string, value: string | null];

/** Leaves out the facts that have no value. */
export function factList(facts: readonly FactRow[]): Markup {
  return markup`<dl>${facts.flatMap(([label, value]) => (value ? [markup`<dt>${label}</dt><dd>${value}</dd>`] : []))}</dl>`;
}

/** An A4 page to print, or to share as a PDF. */
export function printedPage(title: string, body: Markup): string {
  return markup`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head>
<body>${body}</body>
</html>`.markup;
}
