import { currencyCodes } from '@rqa/domain/currencies';
import { blankLine } from '@rqa/domain/form-lines';
import { GOODS_LABELS, GOODS_TYPES, type GoodsType } from '@rqa/domain/quotation-flow';
import type { StoredFile } from '@rqa/domain/schemas/files';
import type { ReactElement } from 'react';
import { useLocation } from 'wouter';

import { usePartner } from '../hooks/usePartner.ts';
import { useStored } from '../hooks/useStored.ts';
import { useWrite } from '../hooks/useWrite.ts';
import { Choice, Input } from '../ui/Field.tsx';
import { FilePicker, useIsUploading } from '../ui/FilePicker.tsx';
import { Notice } from '../ui/Notice.tsx';
import { QuotationForm, type QuotationValues } from './QuotationForm.tsx';

interface Draft extends QuotationValues {
  customerLabel: string;
  type: GoodsType;
  currency: string;
  sketch: StoredFile | null;
}

const BLANK: Draft = {
  customerLabel: '',
  type: 'jewellery',
  currency: 'INR',
  requestedDate: '',
  requirements: '',
  lines: [blankLine('first')],
  sketch: null,
};

export function NewQuotation(): ReactElement {
  const [, navigate] = useLocation();
  const { active } = usePartner();
  const uploading = useIsUploading();
  const draft = useStored<Draft>('draft:quotation');
  const values = draft.value ?? BLANK;
  const change = (fields: Partial<Draft>): void => draft.set({ ...(draft.read() ?? BLANK), ...fields });
  const write = useWrite('/partner/quotations', (id) => {
    draft.set(null);
    // A slow reply must not pull anyone off the page that they have gone on to.
    if (location.pathname.endsWith('/quotations/new')) navigate(`/quotations/${id}`, { replace: true });
  });

  const { customerLabel, type, currency, sketch } = values;
  const documents = sketch ? [{ kind: 'design_sheet', fileUrl: sketch.url }] : [];
  // Raw stones take only the carat basis.
  const changeType = (next: GoodsType): void =>
    change({
      type: next,
      lines: values.lines.map((line) =>
        next === 'raw_stone' && line.basis !== 'carat' ? { ...line, basis: '' } : line,
      ),
    });

  return (
    <>
      <h1>New quotation</h1>
      {!active && <Notice hue="amber">This store is deactivated, so it cannot submit quotations.</Notice>}
      <QuotationForm
        values={values}
        terms={values}
        write={write}
        onChange={change}
        otherFields={{ customerLabel, type, currency, documents }}
        before={(problems) => (
          <>
            <div className="wide">
              <Input
                label="Customer"
                value={customerLabel}
                problem={problems.customerLabel}
                onChange={(text) => change({ customerLabel: text })}
              />
            </div>
            <Choice
              label="Type"
              options={GOODS_TYPES}
              labelOf={(goods) => GOODS_LABELS[goods]}
              value={type}
              onChange={changeType}
            />
            <Choice
              label="Currency"
              options={currencyCodes()}
              labelOf={String}
              value={currency}
              problem={problems.currency}
              onChange={(code) => change({ currency: code })}
            />
          </>
        )}
        after={() => (
          <FilePicker label="Add a sketch" file={sketch} onChange={(file) => change({ sketch: file })} />
        )}
        buttons={
          <>
            {draft.value && (
              <button
                type="button"
                className="outline"
                onClick={() => window.confirm('Erase this quotation and start again?') && draft.set(null)}
              >
                Clear
              </button>
            )}
            <button disabled={uploading}>Submit quotation</button>
          </>
        }
      />
    </>
  );
}
