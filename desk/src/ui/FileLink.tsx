import { isImage } from '@rqa/domain/images';
import type { SignedLink, StoredFile } from '@rqa/domain/schemas/files';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getBlob, getJson, problemText } from '../api/http.ts';

function Picture({ url }: { url: string }): ReactElement | null {
  const { data } = useQuery({
    queryKey: ['thumbnail', url],
    queryFn: ({ signal }) => getBlob(`${url}?size=thumb`, signal),
    staleTime: Infinity,
  });
  const show = (image: HTMLImageElement): (() => void) => {
    const address = (image.src = URL.createObjectURL(data as Blob));
    return () => URL.revokeObjectURL(address);
  };
  return <span className="picture">{data && <img ref={show} alt="" />}</span>;
}

/** Files are private, so each opening asks for a signed link. The tab opens first, while the click still allows it. */
async function openInTab({ tab, url }: { tab: Window | null; url: string }): Promise<void> {
  try {
    const link = await getJson<SignedLink>(`${url}/link`);
    (tab ?? window).location.assign(link.url);
  } catch (error) {
    tab?.close();
    throw error;
  }
}

export function FileLink({ file }: { file: StoredFile }): ReactElement {
  const { mutate, error } = useMutation({ mutationFn: openInTab });
  return (
    <button
      type="button"
      className="file"
      aria-label={`Open ${file.name}`}
      onClick={() => mutate({ tab: window.open(), url: file.url })}
    >
      {isImage(file) ? <Picture url={file.url} /> : <span className="picture">PDF</span>}
      <span>
        {file.name}
        {error && <span className="problem"> {problemText(error)}</span>}
      </span>
    </button>
  );
}
