import type { Message } from '@rqa/domain/schemas/chat';
import type { StoredFile } from '@rqa/domain/schemas/files';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';

import { postJson, Refused } from '../api/http.ts';
import { refresh } from '../api/queries.ts';
import { useStored } from '../hooks/useStored.ts';
import { TextArea } from '../ui/Field.tsx';
import { FilePicker, useIsUploading } from '../ui/FilePicker.tsx';
import { Notice } from '../ui/Notice.tsx';

interface Draft {
  body: string;
  file: StoredFile | null;
  /** The server stores a message once for each id, so sending again after a lost reply is safe. */
  clientId: string;
}

export function MessageForm({ threadId, posted }: { threadId: string; posted: Message[] }): ReactElement {
  const draft = useStored<Draft>(`draft:message:${threadId}`);
  const uploading = useIsUploading();
  const { body = '', file = null } = draft.value ?? {};

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (sent: Draft) =>
      postJson(`/threads/${threadId}/messages`, {
        body: sent.body.trim() ? sent.body : (sent.file?.name ?? ''),
        attachmentUrl: sent.file?.url,
        clientId: sent.clientId,
      }),
    onSuccess: (_answer, sent) => draft.read()?.clientId === sent.clientId && draft.set(null),
    onSettled: () => refresh(`/threads/${threadId}`),
  });
  // A message whose reply was lost is known to be sent once it shows in the thread.
  const arrived = posted.some(({ clientId }) => clientId === draft.value?.clientId);
  useEffect(() => {
    if (arrived) draft.set(null);
  }, [arrived, draft]);
  const change = (fields: Partial<Draft>): void => {
    reset();
    // A changed message is a new one: under the old id, the server would answer with the old text.
    draft.set({ body: '', file: null, ...draft.read(), ...fields, clientId: uuid() });
  };

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        if (draft.value) mutate(draft.value);
      }}
    >
      <fieldset className="stack" disabled={isPending}>
        {draft.value && error && !(error instanceof Refused) && (
          <Notice hue="amber">Not confirmed yet. Press Send again: it will not be posted twice.</Notice>
        )}
        <TextArea
          label="Message"
          value={body}
          problem={error instanceof Refused ? (error.fields.body ?? error.message) : undefined}
          onChange={(text) => change({ body: text })}
        />
        <div className="buttons">
          <FilePicker label="Attach a file" file={file} onChange={(picked) => change({ file: picked })} />
          <button disabled={uploading || (!body.trim() && !file)}>Send</button>
        </div>
      </fieldset>
    </form>
  );
}
