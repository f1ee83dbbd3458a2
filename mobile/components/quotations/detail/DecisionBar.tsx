import { useNavigation } from '@react-navigation/native';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';

import { ActionRow } from './ActionRow';

interface DecisionBarProps {
  quotation: QuotationDetail;
  disabled: boolean;
  onAsk: (sheet: 'approve' | 'reject') => void;
}

export function DecisionBar({ quotation, disabled, onAsk }: DecisionBarProps): ReactElement {
  const navigation = useNavigation();
  const shared = { disabled, style: styles.button };
  return (
    <ActionRow quotation={quotation}>
      <Button label="Reject" variant="reject" onPress={() => onAsk('reject')} {...shared} />
      <Button
        label="Revise"
        variant="revise"
        onPress={() => navigation.navigate('Revise', { id: quotation.id })}
        {...shared}
      />
      <Button label="Approve" variant="approve" onPress={() => onAsk('approve')} {...shared} />
    </ActionRow>
  );
}

// Narrow enough for all three to share a line on a small phone.
const styles = StyleSheet.create({ button: { paddingHorizontal: space.sm } });
