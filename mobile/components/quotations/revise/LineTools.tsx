import type { QuotationDetail, QuoteLine } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PastPricesSheet } from '@/components/quotations/detail/PastPricesSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';

/** False leaves the button out. */
type Tool = (() => void) | false;

interface LineToolsProps {
  quotation: QuotationDetail;
  /** As the store sent it; undefined for a line that the admin added. */
  line: QuoteLine | undefined;
  number: number;
  onChooseBasis: Tool;
  onEditDetails: Tool;
  onMoveUp: Tool;
  onReset: Tool;
}

export function LineTools({ quotation, line, number, ...on }: LineToolsProps): ReactElement {
  const [askingPrices, setAskingPrices] = useState(false);
  const tools: [label: string, name: string, onPress: Tool][] = [
    ['Past prices', 'Past prices of', !!line && (() => setAskingPrices(true))],
    ['Price by…', 'Choose how to price', on.onChooseBasis],
    ['Edit details', 'Edit details of', on.onEditDetails],
    ['Move up', 'Move up', on.onMoveUp],
    ['Reset', 'Reset', on.onReset],
  ];
  return (
    <>
      <Row style={styles.tools}>
        {tools.map(
          ([label, name, onPress]) =>
            onPress && (
              <Button
                key={label}
                label={label}
                accessibleName={`${name} line ${number}`}
                variant={label === 'Reset' ? 'plainDanger' : 'plain'}
                compact
                onPress={onPress}
              />
            ),
        )}
      </Row>
      {askingPrices && line && (
        <PastPricesSheet quotation={quotation} line={line} onClose={() => setAskingPrices(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    marginHorizontal: -space.sm,
    marginTop: -space.sm,
    marginBottom: -space.md,
    columnGap: 0,
    rowGap: 0,
  },
});
