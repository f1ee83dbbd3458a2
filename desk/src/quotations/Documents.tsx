import {
  documentsEndedAs,
  DOCUMENT_KIND_LABELS,
  DOCUMENT_KINDS,
  type DocumentKind,
  type DocumentState,
} from '@rqa/domain/documents';
import type { StoredFile } from '@rqa/domain/schemas/files';
import type { PartnerQuotation } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { useStored } from '../hooks/useStored.ts';
import { useWrite } from '../hooks/useWrite.ts';
import { Choice } from '../ui/Field.tsx';
import { FileLink } from '../ui/FileLink.tsx';
import { FilePicker } from '../ui/FilePicker.tsx';
import { Notice } from '../ui/Notice.tsx';
import { Quoted, Section, StatusPill } from '../ui/Parts.tsx';
import { WriteForm } from '../ui/WriteForm.tsx';

const VERDICTS: Record<DocumentState, string> = {
  pending: 'Not checked yet',
  verified: 'Verified',
  rejected: 'Rejected',
};

interface Upload {
  kind?: DocumentKind;
  file?: StoredFile | null;
}

function DocumentUpload({ id, suggested }: { id: string; suggested: DocumentKind }): ReactElement {
  const draft = useStored<Upload>(`draft:document:${id}`);
  const { kind = suggested, file = null } = draft.value ?? {};
  const change = (fields: Upload): void => draft.set({ ...draft.read(), ...fields });
  const write = useWrite(`/partner/quotations/${id}/documents`, () => draft.set(null));

  return (
    <WriteForm
      write={write}
      onSubmit={() => write.send({ kind, fileUrl: file?.url })}
      buttons={file && <button>Send document</button>}
    >
      <FilePicker label="Add a document" file={file} onChange={(picked) => change({ file: picked })} />
      {file && (
        <Choice
          label="Kind of document"
          options={DOCUMENT_KINDS}
          labelOf={(option) => DOCUMENT_KIND_LABELS[option]}
          value={kind}
          onChange={(chosen) => change({ kind: chosen })}
        />
      )}
    </WriteForm>
  );
}

export function Documents({ quotation }: { quotation: PartnerQuotation }): ReactElement | null {
  const { id, status, documents, requiredKinds } = quotation;
  const open = documentsEndedAs(quotation) === null;
  if (!open && documents.length === 0) return null;
  const wanted =
    open && status === 'approved'
      ? requiredKinds.filter(
          (kind) => !documents.some((sent) => sent.kind === kind && sent.state !== 'rejected'),
        )
      : [];

  return (
    <Section title="Documents">
      {wanted.length > 0 && (
        <Notice hue="amber">
          To make the order, head office needs: {wanted.map((kind) => DOCUMENT_KIND_LABELS[kind]).join(', ')}
        </Notice>
      )}
      {documents.map((document) => (
        <div key={document.id} className="card">
          <p className="row">
            <strong>{DOCUMENT_KIND_LABELS[document.kind]}</strong>
            <StatusPill status={document.state} label={VERDICTS[document.state]} />
          </p>
          <FileLink file={{ ...document, url: document.fileUrl }} />
          <Quoted label="Reason" text={document.rejectReason} />
        </div>
      ))}
      {open && <DocumentUpload id={id} suggested={wanted[0] ?? 'other'} />}
    </Section>
  );
}
