import { zodResolver } from '@hookform/resolvers/zod';
import { namedIn } from '@rqa/domain/mentions';
import { officeNoteBody } from '@rqa/domain/schemas/office-notes';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormText } from '@/components/shared/records/FormText';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconText } from '@/components/ui/IconText';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { useColleagues, useNewNote } from '@/hooks/quotations/useOfficeNotes';

import type { QuotationSheetProps } from './QuotationSheet';

const resolver = zodResolver(officeNoteBody);

export function NoteSheet({ quotation, onClose }: QuotationSheetProps): ReactElement {
  const form = useDraftForm('note', quotation.id, resolver, { text: '' });
  const note = useNewNote(quotation, { form, afterSaved: onClose });
  const { field } = useController({ control: form.control, name: 'text' });
  const colleagues = useColleagues() ?? [];
  const named = namedIn(field.value, colleagues, useSignedInAdmin());
  const unnamed = colleagues.filter((colleague) => !named.includes(colleague));

  return (
    <ActionSheet
      title="Office note"
      onClose={onClose}
      action={note}
      confirmLabel="Save note"
      onConfirm={() => void form.handleSubmit((fields) => note.submit(fields))()}
    >
      <RestoredNotice form={form} action={note} />
      <FormText
        control={form.control}
        name="text"
        label="Note"
        hint="The store never sees it. It cannot be edited later."
        multiline
      />
      {colleagues.length > 0 && (
        <IconText icon="notifications-outline" tone={named.length > 0 ? 'accent' : 'muted'}>
          {named.length > 0
            ? `Notifies ${named.map(({ name }) => name).join(', ')}`
            : 'Name a colleague to notify them'}
        </IconText>
      )}
      <ChipRow role="group" aria-label="Colleagues">
        {unnamed.map(({ id, name }) => (
          <Chip
            key={id}
            label={`@${name}`}
            onPress={() => field.onChange(`${field.value.trimEnd()} @${name} `.trimStart())}
          />
        ))}
      </ChipRow>
    </ActionSheet>
  );
}
