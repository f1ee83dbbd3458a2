import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { color, space } from '@/constants/theme';
import { AppText } from './AppText';
import { IconText } from './IconText';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';

/** A strip for under the header. Render it only while offline. */
export function OfflineBanner({
  detail = 'Showing what was saved on this device',
}: {
  detail?: string;
}): ReactElement {
  useAnnouncement(`Offline. ${detail}`);
  return (
    <Row role="status" style={styles.strip}>
      <IconText icon="cloud-offline-outline" variant="label" tone="inverse">
        Offline
      </IconText>
      <AppText variant="meta" tone="inverseMuted" align="center">
        {detail}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    rowGap: 0,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    backgroundColor: color.secondary,
  },
});
