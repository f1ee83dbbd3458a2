import { OPERATORS } from '@rqa/domain/arithmetic';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { color, radius, space } from '@/constants/theme';

import type { RevisionForm } from './useRevisionForm';

const NAMES: Record<(typeof OPERATORS)[number], string> = {
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Times',
  '÷': 'Divided by',
  '%': 'Percent',
};

// In a browser, pressing a button would take the focus, and with it the keyboard, from the field.
const KEEP_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

/** The keys that a phone's number pad lacks, shown while a price or rate is being typed. */
export function OperatorKeys({ editor: { typeOperator } }: { editor: RevisionForm }): ReactElement | null {
  const shown = useSyncExternalStore(typeOperator.subscribe, () => typeOperator.get() !== null);
  if (!shown) return null;
  return (
    <View role="toolbar" aria-label="Arithmetic" style={styles.keys} {...KEEP_FOCUS}>
      {OPERATORS.map((operator) => (
        <Touchable
          key={operator}
          aria-label={NAMES[operator]}
          onPress={() => typeOperator.get()?.(operator)}
          style={styles.key}
        >
          <AppText variant="reference" tone="accent">
            {operator}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', gap: space.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: color.accentTint,
  },
});
