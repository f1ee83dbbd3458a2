import type { ReactElement } from 'react';

import { useStored } from '../hooks/useStored.ts';
import { useWrite } from '../hooks/useWrite.ts';
import { TextArea } from '../ui/Field.tsx';
import { Section } from '../ui/Parts.tsx';
import { WriteForm } from '../ui/WriteForm.tsx';

export function ReworkForm({ orderId }: { orderId: string }): ReactElement {
  const draft = useStored<string>(`draft:rework:${orderId}`);
  const write = useWrite(`/partner/orders/${orderId}/rework`, () => draft.set(null));
  const reason = draft.value ?? '';
  return (
    <Section title="Failed the check?">
      <WriteForm
        write={write}
        onSubmit={() => write.send({ reason })}
        buttons={<button className="outline">Record rework</button>}
      >
        <div className="card">
          <p className="meta">
            The quality check starts again at 0%. The office reads the reason, and the store does not.
          </p>
          <TextArea label="Reason" value={reason} problem={write.fields.reason} onChange={draft.set} />
        </div>
      </WriteForm>
    </Section>
  );
}
