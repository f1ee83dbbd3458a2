import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

export function FullRecordButton({ quotationId }: { quotationId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Full record"
      icon="document-text-outline"
      variant="outline"
      onPress={() => navigation.navigate('FullRecord', { id: quotationId })}
    />
  );
}
