import { ADMIN_ROLE_LABELS } from '@rqa/domain/roles';
import type { Profile } from '@rqa/domain/schemas/auth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { color, radius, size, space } from '@/constants/theme';

export function ProfileCard({ admin }: { admin: Profile }): ReactElement {
  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.portrait}>
        <Icon name="person" size={26} color={color.accent} />
      </View>
      <View style={styles.words}>
        <AppText variant="reference" tone="inverse">
          {admin.name}
        </AppText>
        <AppText variant="meta" tone="inverseMuted">
          {admin.email}
        </AppText>
        <Row>
          <Pill label={ADMIN_ROLE_LABELS[admin.role]} hue="accent" />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.card },
  portrait: {
    width: size.largeInput,
    height: size.largeInput,
    borderRadius: radius.round,
    backgroundColor: color.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, gap: space.xs },
});
