import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Hairline } from './Hairline';

interface RowsCardProps {
  children: ReactNode;
  /** The line shown when there are no rows. */
  empty?: string;
  testID?: string;
}

/** A few IconRows or ToggleRows, split by hairlines. */
export function RowsCard({ children, empty, testID }: RowsCardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card variant="rows" testID={testID}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
      {rows.length === 0 && (
        <AppText tone="muted" style={styles.empty}>
          {empty}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: space.md } });
