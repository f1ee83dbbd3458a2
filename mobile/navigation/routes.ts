import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Dashboard: undefined;
  Quotations: undefined;
  Chats: undefined;
  Orders: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  QuotationFilters: undefined;
  /** `within` names the screen whose filters narrow Next and Skip. */
  Quotation: { id: string; within?: 'quotations' | 'dashboard' };
  Revise: { id: string };
  /** Revision numbers. */
  Compare: { id: string; from?: number; to?: number };
  /** The quotation's id. */
  Documents: { id: string };
  /** The quotation's id. */
  FullRecord: { id: string };
  OrderFilters: undefined;
  Order: { id: string };
  /** The order's id. */
  AssignUnit: { id: string };
  /** The thread's id. To open at a search hit: its number, and the text searched for. */
  Chat: { id: string; seq?: number; q?: string };
  Notifications: undefined;
  Stores: undefined;
  /** With no id, a new one. */
  StoreForm: { id?: string } | undefined;
  Units: undefined;
  UnitForm: { id?: string } | undefined;
  Staff: undefined;
  Settings: undefined;
  Access: undefined;
};

export type TabName = keyof TabParams;
export type StackName = Exclude<keyof StackParams, 'Tabs'>;

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type TabProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackParams {}
  }
}
