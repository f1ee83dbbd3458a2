import {
  nextProductionStage,
  ORDER_STAGE_LABELS,
  orderMoveProblem,
  PRODUCTION_STAGES,
  type ProductionStage,
} from '@rqa/domain/order-flow';
import type { PartnerOrder } from '@rqa/domain/schemas/partner-orders';
import { toAsciiDigits } from '@rqa/domain/text';
import type { ReactElement } from 'react';

import { useStored } from '../hooks/useStored.ts';
import { useWrite } from '../hooks/useWrite.ts';
import { Choice, Input, TextArea } from '../ui/Field.tsx';
import { Section } from '../ui/Parts.tsx';
import { WriteForm } from '../ui/WriteForm.tsx';

interface Report {
  stage?: ProductionStage;
  percent?: string;
  note?: string;
}

export function ProgressForm({ order }: { order: PartnerOrder }): ReactElement | null {
  const { id, status } = order;
  const draft = useStored<Report>(`draft:progress:${id}`);
  const write = useWrite(`/partner/orders/${id}/updates`, () => draft.set(null));
  if (orderMoveProblem(status, 'report')) return null;

  const stages = PRODUCTION_STAGES.filter(
    (stage) => stage === status || stage === nextProductionStage(status),
  );
  const { percent = '', note = '' } = draft.value ?? {};
  const stage = stages.find((option) => option === draft.value?.stage) ?? (stages[0] as ProductionStage);
  const change = (fields: Report): void => draft.set({ ...draft.value, ...fields });
  const submit = (): void => {
    const digits = toAsciiDigits(percent).replace('%', '').trim();
    // The server says what is wrong with anything but a whole number.
    write.send({ stage, percent: digits ? Number(digits) : null, note });
  };

  return (
    <Section title="Report progress">
      <WriteForm write={write} onSubmit={submit} buttons={<button>Send report</button>}>
        <div className="card fields">
          <Choice
            label="Stage"
            options={stages}
            labelOf={(option) => ORDER_STAGE_LABELS[option]}
            value={stage}
            onChange={(chosen) => change({ stage: chosen })}
          />
          <Input
            label="Percent done"
            inputMode="numeric"
            value={percent}
            problem={write.fields.percent}
            onChange={(text) => change({ percent: text })}
          />
          <div className="wide">
            <TextArea
              label="Note"
              value={note}
              problem={write.fields.note}
              onChange={(text) => change({ note: text })}
            />
          </div>
        </div>
      </WriteForm>
    </Section>
  );
}
