import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type Tone } from './AppText';
import { Row } from './Row';

interface FactRowProps {
  label: string;
  /** Text, or an element such as a Pill. */
  value: ReactNode;
  tone?: Tone;
  /** The large green line that ends a list of amounts. */
  total?: boolean;
  testID?: string;
}

/** A label and its value. A long value moves to the next line and is never cut. */
export function FactRow({ label, value, tone, total, testID }: FactRowProps): ReactElement {
  return (
    <Row spread testID={testID}>
      <AppText variant={total ? 'cardTitle' : 'body'} tone={total ? 'text' : 'muted'}>
        {label}
      </AppText>
      {typeof value === 'string' || typeof value === 'number' ? (
        <AppText
          variant={total ? 'reference' : 'strong'}
          tone={tone ?? (total ? 'accent' : 'text')}
          align="right"
          figures
          selectable
          style={styles.value}
        >
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1 } });
