import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues, radius, size, space, type Hue } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const kinds = {
  info: { hue: 'sky', icon: 'information-circle' },
  success: { hue: 'green', icon: 'checkmark-circle' },
  warning: { hue: 'amber', icon: 'warning' },
  danger: { hue: 'red', icon: 'alert-circle' },
} as const satisfies Record<string, { hue: Hue; icon: IconName }>;

interface NoticeProps {
  kind?: keyof typeof kinds;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function Notice({ kind = 'info', title, message, icon, action, testID }: NoticeProps): ReactElement {
  const { ink, fill } = hues[kinds[kind].hue];
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View
      role={kind === 'danger' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Row spread>
        <View style={styles.main}>
          <Icon name={icon ?? kinds[kind].icon} size={20} color={ink} />
          <View style={styles.words}>
            {title ? (
              <AppText variant="strong" style={{ color: ink }}>
                {title}
              </AppText>
            ) : null}
            {message ? <AppText style={{ color: ink }}>{message}</AppText> : null}
          </View>
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="strong" style={[styles.link, { color: ink }]}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  main: {
    flexGrow: 1,
    flexBasis: 200,
    maxWidth: '100%',
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm + 2,
  },
  words: { flex: 1 },
  action: { marginLeft: 'auto', maxWidth: '100%', justifyContent: 'center', alignItems: 'flex-end' },
  link: { textDecorationLine: 'underline' },
});
