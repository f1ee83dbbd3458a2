import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';

export function OldAndNew({
  label,
  before,
  after,
}: {
  label: string;
  before: string;
  after: string;
}): ReactElement {
  return (
    <Row spread>
      <AppText tone="muted">{label}</AppText>
      <Row style={styles.values}>
        <AppText tone="muted" figures style={styles.old}>
          {before}
        </AppText>
        <AppText variant="strong" figures>
          → {after}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  values: { flexShrink: 1, marginLeft: 'auto', justifyContent: 'flex-end' },
  old: { textDecorationLine: 'line-through' },
});
