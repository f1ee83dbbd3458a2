import { piecesOf } from '@rqa/domain/message-pieces';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

const ICONS = {
  link: 'link-outline',
  email: 'mail-outline',
  phone: 'copy-outline',
  word: 'copy-outline',
} as const;
/** More would push the other choices out of sight. */
const SHOWN_AT_FIRST = 12;
const LONGEST_LABEL = 60;

/** A chip for each piece of the message that can be copied alone. */
export function PieceChips({
  body,
  onCopy,
}: {
  body: string;
  onCopy: (text: string) => void;
}): ReactElement | null {
  const [showAll, setShowAll] = useState(false);
  const pieces = piecesOf(body);
  const shown = showAll ? pieces : pieces.slice(0, SHOWN_AT_FIRST);
  if (pieces.length === 0) return null;
  return (
    <ChipRow role="group" aria-label="Copy a part">
      {shown.map(({ kind, text }) => (
        <Chip
          key={text}
          icon={ICONS[kind]}
          label={text.length > LONGEST_LABEL ? `${text.slice(0, LONGEST_LABEL)}…` : text}
          accessibleName={`Copy ${text}`}
          onPress={() => onCopy(text)}
        />
      ))}
      {shown.length < pieces.length && (
        <Chip label={`${pieces.length - shown.length} more`} onPress={() => setShowAll(true)} />
      )}
    </ChipRow>
  );
}
