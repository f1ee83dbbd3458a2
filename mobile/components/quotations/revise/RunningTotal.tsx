import { showChange, showMoney } from '@rqa/domain/money';
import { sumUp } from '@rqa/domain/revision-preview';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';

import { usePreview, type RevisionForm } from './useRevisionForm';

interface RunningTotalProps {
  editor: RevisionForm;
  onShowChanges: () => void;
  onProblemAt: (path: string) => void;
}

/** The new total and a summary of the changes, or else the form's first error. */
export function RunningTotal({ editor, onShowChanges, onProblemAt }: RunningTotalProps): ReactElement {
  const preview = usePreview(editor);
  const { currency } = editor.quotation;
  const [path = '', problem] = preview.ok ? [] : (Object.entries(preview.fields)[0] ?? []);
  const line = Number(path.split('.')[1]) + 1;
  const change = preview.ok && preview.value.difference.total;

  return (
    <Touchable testID="running-total" onPress={preview.ok ? onShowChanges : () => onProblemAt(path)}>
      <Row spread>
        <AppText variant="cardTitle">New total</AppText>
        <AppText variant="reference" tone="accent" figures>
          {preview.ok ? showMoney(preview.value.total, currency) : '—'}
        </AppText>
      </Row>
      <Row spread>
        <IconText
          icon={preview.ok ? 'git-compare-outline' : 'alert-circle-outline'}
          tone={preview.ok ? 'accent' : 'reject'}
        >
          {preview.ok ? sumUp(preview.value.difference) : line ? `Line ${line} is not complete` : problem}
        </IconText>
        {change && change.direction !== 'same' && (
          <AppText variant="meta" tone="revise" figures>
            {showChange(change, currency)}
          </AppText>
        )}
      </Row>
    </Touchable>
  );
}
