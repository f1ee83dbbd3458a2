import { showDate } from '@rqa/domain/calendar';
import { isUnchanged } from '@rqa/domain/comparison';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';

import type { RevisionForm } from './useRevisionForm';

export function DateAndNote({ editor: { form, base, preview } }: { editor: RevisionForm }): ReactElement {
  const date = useController({ control: form.control, name: 'requestedDate' });
  const note = useController({ control: form.control, name: 'note' });
  // An empty note is an error only for as long as nothing else is changed.
  const needsNote = useSyncExternalStore(preview.subscribe, () => {
    const now = preview.get();
    return now.ok && isUnchanged(now.value.difference);
  });
  return (
    <>
      <SectionHeading title="Date and message" />
      <Card>
        <DateField
          label="Requested date"
          value={date.field.value || null}
          onChange={(day) => date.field.onChange(day ?? '')}
          hint={date.field.value === base.requestedDate ? undefined : `was ${showDate(base.requestedDate)}`}
          error={date.fieldState.error?.message}
        />
        <TextField
          label="Note"
          multiline
          value={note.field.value}
          onChangeText={note.field.onChange}
          hint="The store sees this."
          error={needsNote || note.field.value.trim() ? note.fieldState.error?.message : undefined}
        />
      </Card>
    </>
  );
}
