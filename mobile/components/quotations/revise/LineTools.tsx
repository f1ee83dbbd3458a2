import type { QuotationDetail, QuoteLine } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PastPricesSheet } from '@/components/quotations/detail/PastPricesSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';

interface LineToolsProps {
  quotation: QuotationDetail;
  /** As the store sent it. */
  line: QuoteLine;
  number: number;
  /** Without these, their buttons are left out. */
  onEditDetails: (() => void) | undefined;
  onReset: (() => void) | undefined;
}

export function LineTools({ quotation, line, number, onEditDetails, onReset }: LineToolsProps): ReactElement {
  const [askingPrices, setAskingPrices] = useState(false);
  return (
    <>
      <Row style={styles.tools}>
        <Button
          label="Past prices"
          accessibleName={`Past prices of line ${number}`}
          variant="plain"
          compact
          onPress={() => setAskingPrices(true)}
        />
        {onEditDetails && (
          <Button
            label="Edit details"
            accessibleName={`Edit details of line ${number}`}
            variant="plain"
            compact
            onPress={onEditDetails}
          />
        )}
        {onReset && (
          <Button
            label="Reset"
            accessibleName={`Reset line ${number}`}
            variant="plainDanger"
            compact
            onPress={onReset}
          />
        )}
      </Row>
      {askingPrices && (
        <PastPricesSheet quotation={quotation} line={line} onClose={() => setAskingPrices(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { marginHorizontal: -space.sm, marginTop: -space.sm, marginBottom: -space.md },
});
