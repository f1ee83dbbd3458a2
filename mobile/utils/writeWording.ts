import type { PendingWrite } from '@/store/pendingWrites';

export const WRITE_TITLES = {
  sending: 'Sending',
  unconfirmed: 'Not confirmed yet',
  notSent: 'Not sent',
  unknown: 'Outcome unknown',
} satisfies Record<PendingWrite['state'], string>;

/** The sentences under the title. */
export function writeText({ state, label, cause, drafts }: PendingWrite): string {
  const yours = `Your ${label.toLowerCase()}`;
  const edits = Object.keys(drafts).length > 0 && 'What you typed is still here.';
  const sentences = {
    sending: [`${yours} is on its way.`],
    unconfirmed: [`${yours} may have been saved. You will be told as soon as the server answers.`],
    notSent: [`${yours} was not saved.`, cause, edits],
    unknown: [
      `The server cannot tell whether ${yours.toLowerCase()} was saved. Check what is shown here first.`,
    ],
  };
  return sentences[state].filter(Boolean).join(' ');
}
