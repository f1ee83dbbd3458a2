import { LIMITS } from '@rqa/domain/limits';
import type { StoredFile } from '@rqa/domain/schemas/files';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { postForm, problemText, Refused } from '../api/http.ts';
import { FileLink } from './FileLink.tsx';
import { Notice } from './Notice.tsx';

async function upload(file: File): Promise<StoredFile> {
  if (file.size > LIMITS.fileBytes) {
    const message = `A file can be at most ${LIMITS.fileBytes / 2 ** 20} MB`;
    throw new Refused(413, { code: 'too_large', message });
  }
  const form = new FormData();
  form.append('file', file);
  return postForm('/files', form);
}

/** A form that is sent meanwhile would go without its file. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: ['upload'] }) > 0;
}

interface FilePickerProps {
  label: string;
  file: StoredFile | null;
  onChange(file: StoredFile | null): void;
}

/** Uploads a file as soon as it is picked, so that a draft need only hold its address. */
export function FilePicker({ label, file, onChange }: FilePickerProps): ReactElement {
  const { mutate, isPending, error } = useMutation({
    mutationKey: ['upload'],
    mutationFn: upload,
    onSuccess: (stored) => onChange(stored),
  });

  if (file) {
    return (
      <div className="row picked">
        <FileLink file={file} />
        <button
          type="button"
          className="quiet"
          aria-label={`Remove ${file.name}`}
          onClick={() => onChange(null)}
        >
          Remove
        </button>
      </div>
    );
  }
  return (
    <>
      {error && <Notice hue="red">Not attached. {problemText(error)}</Notice>}
      <label className="button dashed">
        {isPending ? 'Uploading…' : label}
        <input
          className="unseen"
          type="file"
          accept="image/*,application/pdf"
          disabled={isPending}
          onChange={({ target }) => {
            if (target.files?.[0]) mutate(target.files[0]);
            target.value = '';
          }}
        />
      </label>
    </>
  );
}
