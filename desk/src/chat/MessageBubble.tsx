import type { Message } from '@rqa/domain/schemas/chat';
import { useRef, useState, type ReactElement } from 'react';

import { FileLink } from '../ui/FileLink.tsx';
import { momentText } from '../ui/Parts.tsx';

export function MessageBubble({ message }: { message: Message }): ReactElement {
  const { body, attachment, attachmentUrl, authorName, authorRole, createdAt } = message;
  const text = useRef<HTMLParagraphElement>(null);
  const [outcome, setOutcome] = useState('');

  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(body);
      setOutcome('Copied');
    } catch {
      // Browsers give no clipboard to a page on plain HTTP, as on an office network.
      getSelection()?.selectAllChildren(text.current as Node);
      setOutcome(document.execCommand('copy') ? 'Copied' : 'Selected: copy it yourself');
    }
  }

  return (
    <article className={authorRole === 'admin' ? 'bubble' : 'bubble own'}>
      <p className="meta">
        <strong>{authorName}</strong> {authorRole === 'admin' && '(head office)'} {momentText(createdAt)}
      </p>
      {attachment && attachmentUrl && <FileLink file={{ ...attachment, url: attachmentUrl }} />}
      <p ref={text} className="typed">
        {body}
      </p>
      <p className="copying">
        <span className="meta" role="status">
          {outcome}
        </span>
        <button className="quiet" onClick={() => void copy()} onBlur={() => setOutcome('')}>
          Copy
        </button>
      </p>
    </article>
  );
}
