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
  amount: string;
  /** Pills and IconTexts under the customer: type, waiting time, unread messages. */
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
  amount,
  children,
  onPress,
  testID,
}: RecordCardProps): ReactElement {
  return (
    <Card onPress={onPress} testID={testID} style={styles.card}>
      <Row spread>
        <AppText variant="cardTitle" tone="accent">
          {reference}
        </AppText>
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
      <Row spread>
        <IconText icon="calendar-outline" tone={overdue ? 'reject' : 'muted'}>
          {date}
        </IconText>
        <AppText variant="cardTitle" tone="accent" figures>
          {amount}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.md, gap: space.sm } });
