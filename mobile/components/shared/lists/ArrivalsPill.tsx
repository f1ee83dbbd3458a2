import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { radius, shadow, space } from '@/constants/theme';

/** It floats over the list, so that its coming moves nothing. */
export function ArrivalsPill({ count, onPress }: { count: number; onPress: () => void }): ReactElement {
  const label = `${count} new`;
  useAnnouncement(count > 0 ? label : undefined);
  return (
    <View role="status" style={styles.perch}>
      {count > 0 && (
        <Button
          label={label}
          accessibleName={`Show ${label}`}
          icon="arrow-up"
          compact
          onPress={onPress}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  perch: { position: 'absolute', top: 0, alignSelf: 'center' },
  pill: { borderRadius: radius.round, paddingHorizontal: space.lg, boxShadow: shadow.floating },
});
