/* The app's look: see LOOK.md. */
:root {
  --accent: #346556;
  --tint: #eaf4ee;
  --page: #f4f7f5;
  --hairline: #e5ece9;
  --muted: #5f6965;
  --red: #b91c1c;
  color: #0d0f0e;
  background: var(--page);
  font:
    500 100% / 1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  scroll-padding: 5rem;
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  font-size: 0.875rem;
}
#root {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}
main {
  flex: 1;
  width: 100%;
  max-width: 52rem;
  margin: 0 auto;
  padding: 12px 8px;
}
main,
.stack,
.card,
.chat {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
footer {
  text-align: center;
}
fieldset {
  border: 0;
  padding: 0;
}
a {
  color: inherit;
  text-decoration: none;
}
strong {
  font-weight: 800;
}
h1 {
  font-size: 1.125rem;
  font-weight: 900;
}
h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
h2::before {
  content: '';
  width: 4px;
  height: 14px;
  border-radius: 2px;
  background: var(--accent);
}
h2::after {
  content: '';
  flex: 1;
  border-top: 1px solid #d5dfda;
}
:focus-visible,
.button:has(:focus-visible) {
  outline: 2px solid #1d4ed8;
  outline-offset: 2px;
}

/* Frame */
.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  padding: 8px max(8px, 50% - 25.5rem);
  background: #fff;
  border-bottom: 1px solid var(--hairline);
}
.masthead strong {
  color: var(--accent);
  letter-spacing: 1px;
  text-transform: uppercase;
}
nav {
  display: flex;
  flex: 1 1 20rem;
  flex-wrap: wrap;
  max-width: 26rem;
  border-radius: 24px;
  background: #1c1c1e;
}
nav a {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 24px;
  color: #c7c7cc;
  font-weight: 700;
}
nav a[aria-current] {
  color: #fff;
  background: var(--accent);
}
.badge {
  padding: 0 6px;
  border-radius: 999px;
  color: #fff;
  background: var(--red);
  font-size: 0.75rem;
}
.doorstep {
  justify-content: center;
  gap: 16px;
  max-width: 26rem;
  text-align: center;
}

/* Cards and text */
.card {
  padding: 14px;
  border: 1px solid var(--hairline);
  border-radius: 14px;
  background: #fff;
  box-shadow: 0 2px 6px rgb(0 0 0 / 4%);
}
.records {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 20rem), 1fr));
  gap: 8px;
}
.record:hover {
  border-color: var(--accent);
}
.record .reference {
  flex: 1 0 auto;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 8px;
}
.grow {
  flex: 1 1 8rem;
}
.block {
  display: block;
}
.one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.typed {
  white-space: pre-wrap;
}
.meta,
dt,
del {
  color: var(--muted);
}
.meta {
  font-size: 0.75rem;
  font-weight: 600;
}
dd {
  font-weight: 700;
}
.reference,
.amount {
  color: var(--accent);
  font-weight: 800;
}
.empty {
  grid-column: 1 / -1;
  padding: 24px;
  color: var(--muted);
  text-align: center;
}
.note {
  margin-top: 4px;
  padding: 8px 12px;
  border-left: 3px solid var(--accent);
  border-radius: 0 8px 8px 0;
  background: var(--page);
}
.note strong {
  color: var(--accent);
  font-size: 0.75rem;
}
.lines {
  padding: 0;
}
.lines li {
  padding: 8px 0;
  border-bottom: 1px solid var(--hairline);
}
.tile {
  padding: 4px 9px;
  border-radius: 8px;
  color: var(--accent);
  background: var(--tint);
  font-weight: 800;
}
.total {
  flex-direction: row;
  font-size: 1rem;
  font-weight: 800;
}
.running {
  position: sticky;
  bottom: 4px;
  padding: 8px 14px;
  border-color: var(--accent);
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  min-height: 0;
  padding: 0;
  overflow: hidden;
  opacity: 0;
}

/* Pills and notices, by hue or by status */
.pill {
  padding: 3px 10px;
  border-radius: 999px;
  color: #4b5563;
  background: #f3f4f6;
  font-size: 0.6875rem;
  font-weight: 800;
}
.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
  padding: 10px 12px;
  border-radius: 10px;
  font-weight: 700;
}
.amber,
.revision_requested,
.in_production,
.pending {
  color: #92400e;
  background: #fef3c7;
}
.blue,
.submitted,
.confirmed {
  color: #1d4ed8;
  background: #dbeafe;
}
.green,
.approved,
.ready,
.dispatched,
.verified {
  color: #166534;
  background: #dcfce7;
}
.red,
.rejected,
.cancelled {
  color: var(--red);
  background: #fee2e2;
}
.under_review,
.assigned {
  color: #0369a1;
  background: #e0f2fe;
}
.converted,
.qc {
  color: #6d28d9;
  background: #ede9fe;
}

/* Controls */
button,
.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 4px 16px;
  border: 1px solid var(--accent);
  border-radius: 10px;
  color: #fff;
  background: var(--accent);
  font: inherit;
  font-weight: 800;
  cursor: pointer;
}
:is(button, a, .button):active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
.outline,
.dashed {
  color: var(--accent);
  background: #fff;
}
.dashed {
  border-style: dashed;
}
.quiet,
.file {
  padding: 0 8px;
  border: 0;
  color: var(--accent);
  background: none;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.buttons > * {
  flex: 1 1 auto;
}
.file {
  justify-content: start;
  padding: 0;
  text-align: left;
}
.picked {
  flex-wrap: nowrap;
}
.picture {
  display: grid;
  flex: none;
  place-items: center;
  width: 72px;
  height: 72px;
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--tint);
}
.picture img {
  width: 70px;
  height: 70px;
  object-fit: cover;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(8rem, 24%)), 1fr));
  gap: 8px;
}
.wide {
  grid-column: 1 / -1;
}
.field > label,
legend {
  display: block;
  padding: 0 0 2px;
  font-size: 0.75rem;
  font-weight: 700;
}
input,
select,
textarea {
  display: block;
  width: 100%;
  min-height: 44px;
  padding: 8px 10px;
  border: 1px solid #7f8c87;
  border-radius: 8px;
  color: inherit;
  background: #fff;
  font: inherit;
  font-size: 1rem;
}
textarea {
  resize: vertical;
}
[aria-invalid='true'] {
  border-color: var(--red);
}
.problem {
  margin-top: 4px;
  color: var(--red);
  font-size: 0.75rem;
  font-weight: 700;
}
.field > .tick {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-size: inherit;
}
.tick input {
  flex: none;
  width: 20px;
  min-height: 20px;
  accent-color: var(--accent);
}

/* Chat */
.chat {
  flex: 1;
}
.messages {
  display: flex;
  flex: 1 1 0;
  flex-direction: column-reverse;
  min-height: 10rem;
  overflow-y: auto;
}
.bubble {
  align-self: start;
  max-width: 85%;
  padding: 8px 12px 0;
  border: 1px solid var(--hairline);
  border-radius: 14px;
  background: #fff;
}
.own {
  align-self: end;
  background: var(--tint);
}
.copying {
  text-align: right;
}
