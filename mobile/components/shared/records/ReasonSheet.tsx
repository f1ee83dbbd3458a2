import { zodResolver } from '@hookform/resolvers/zod';
import { reasonBody } from '@rqa/domain/schemas/common';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { usePastDoubleTap } from '@/hooks/actions/usePastDoubleTap';

interface ReasonSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  onConfirm: (reason: string) => void;
  /** A saved draft to start from. What is typed stays for as long as this component is mounted. */
  initialReason?: string;
  onReasonChange?: (reason: string) => void;
  /** Common reasons, offered as chips. */
  suggestions?: readonly string[];
  /** Shown beside the button: an ActionProblem, say. */
  problem?: ReactNode;
  busy?: boolean;
  disabled?: boolean;
}

const resolver = zodResolver(reasonBody.pick({ reason: true }));

/** Asks why something is being rejected or cancelled. */
export function ReasonSheet({
  confirmLabel,
  onConfirm,
  initialReason = '',
  onReasonChange,
  suggestions = [],
  problem,
  busy,
  disabled,
  children,
  ...sheet
}: ReasonSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { reason: initialReason } });
  const { field, fieldState } = useController({ control, name: 'reason' });
  const { value: reason } = field;
  const armed = usePastDoubleTap(sheet.visible);

  const type = (text: string): void => {
    field.onChange(text);
    onReasonChange?.(text);
  };
  // A chip replaces another chip's words, but never the admin's own.
  const suggest = (text: string): void => {
    if (reason.includes(text)) return;
    type(reason.trim() === '' || suggestions.includes(reason) ? text : `${reason.trimEnd()}\n${text}`);
  };

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {problem}
          <Button
            label={confirmLabel}
            variant="reject"
            busy={busy}
            disabled={disabled || !armed}
            onPress={() => void handleSubmit((values) => onConfirm(values.reason))()}
          />
        </>
      }
    >
      {children}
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
    </Sheet>
  );
}
