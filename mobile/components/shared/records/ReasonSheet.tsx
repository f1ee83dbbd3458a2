import { zodResolver } from '@hookform/resolvers/zod';
import { reasonBody } from '@rqa/domain/schemas/common';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { TextField } from '@/components/ui/TextField';
import type { DraftHandle } from '@/hooks/actions/useDraft';

import { ActionSheet, type ActionSheetProps } from './ActionSheet';
import { RestoredNotice } from './RestoredNotice';

interface ReasonSheetProps extends Omit<ActionSheetProps, 'onConfirm'> {
  onConfirm: (reason: string) => void;
  /** Holds the reason until it is sent. */
  draft: DraftHandle<string>;
  /** Common reasons, offered as chips. */
  suggestions?: readonly string[];
}

const resolver = zodResolver(reasonBody.pick({ reason: true }));

/** Asks why something is being rejected or cancelled. */
export function ReasonSheet({
  onConfirm,
  draft,
  suggestions = [],
  children,
  ...sheet
}: ReasonSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { reason: draft.read() ?? '' } });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const { value: reason } = field;
  const [restored, setRestored] = useState(reason !== '');

  const type = (text: string): void => {
    field.onChange(text);
    if (text) draft.save(text);
    else {
      draft.discard();
      setRestored(false);
    }
  };
  // A chip replaces another chip's words, but never the admin's own.
  const suggest = (text: string): void => {
    if (reason.includes(text)) return;
    type(reason.trim() === '' || suggestions.includes(reason) ? text : `${reason.trimEnd()}\n${text}`);
  };

  return (
    <ActionSheet
      variant="reject"
      {...sheet}
      onConfirm={() => void handleSubmit((values) => onConfirm(values.reason))()}
    >
      {children}
      <RestoredNotice
        form={{ restoration: restored ? 'restored' : null, discard: () => type('') }}
        action={sheet.action}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((text) => (
            <Chip key={text} label={text} selected={reason.includes(text)} onPress={() => suggest(text)} />
          ))}
        </ChipRow>
      )}
      <TextField
        label="Reason"
        multiline
        value={reason}
        onChangeText={type}
        error={fieldState.error?.message}
      />
    </ActionSheet>
  );
}
