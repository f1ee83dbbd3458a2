import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Hue } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Hairline } from './Hairline';
import { IconText } from './IconText';
import { Pill } from './Pill';
import { Row } from './Row';

interface RecordCardProps {
  reference: string;
  status: { label: string; hue: Hue };
  customer: string;
  store: string;
  /** Such as "Due 31 Mar 2027". */
  date: string;
  /** Shows the date in red. Say why in words too. */
  overdue?: boolean;
  /** After the date, such as how long it has waited. */
  wait?: ReactNode;
  amount: string;
  /** Pills beside the reference: a draft, unread messages. */
  marks?: ReactNode;
  /** Pills and IconTexts under the customer. */
  children?: ReactNode;
  onPress: () => void;
  testID?: string;
}

/** A quotation or an order in a list. Screen readers get all of its text as the button's name. */
export function RecordCard({
  reference,
  status,
  customer,
  store,
  date,
  overdue,
  wait,
  amount,
  marks,
  children,
  onPress,
  testID,
}: RecordCardProps): ReactElement {
  return (
    <Card onPress={onPress} testID={testID} style={styles.card}>
      <Row style={styles.top}>
        <AppText variant="cardTitle" tone="accent" style={styles.first}>
          {reference}
        </AppText>
        {marks}
        <Pill {...status} />
      </Row>
      <Hairline />
      <Row spread>
        <IconText icon="person-outline" tone="text" variant="label">
          {customer}
        </IconText>
        <IconText icon="storefront-outline">{store}</IconText>
      </Row>
      {children ? <Row>{children}</Row> : null}
      <Hairline />
      <Row>
        <IconText icon="calendar-outline" tone={overdue ? 'reject' : 'muted'}>
          {date}
        </IconText>
        {wait}
        <AppText variant="cardTitle" tone="accent" figures style={styles.last}>
          {amount}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Five rows fit a phone's screen.
  card: { paddingVertical: space.sm - 2, gap: space.xxs + 1 },
  top: { justifyContent: 'flex-end' },
  first: { marginRight: 'auto' },
  last: { marginLeft: 'auto' },
});
