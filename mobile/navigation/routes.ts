import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Dashboard: undefined;
  Quotations: undefined;
  Orders: undefined;
  Notifications: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  QuotationFilters: undefined;
  Quotation: { id: string };
  Revise: { id: string };
  /** Revision numbers. */
  Compare: { id: string; from?: number; to?: number };
  /** The quotation's id. */
  Documents: { id: string };
  OrderFilters: undefined;
  Order: { id: string };
  /** The order's id. */
  AssignUnit: { id: string };
  /** The thread's id. */
  Chat: { id: string };
  Stores: undefined;
  /** With no id, a new one. */
  StoreForm: { id?: string } | undefined;
  Units: undefined;
  UnitForm: { id?: string } | undefined;
  Staff: undefined;
  Settings: undefined;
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

export const TAB_PATHS: Record<TabName, string> = {
  Dashboard: '',
  Quotations: 'quotations',
  Orders: 'orders',
  Notifications: 'notifications',
};

export interface StackRoute {
  path: string;
  title: string;
  /** Where Back leads when the screen was opened by a link. A stack screen named here gets the same id. */
  under?: TabName | StackName;
  parse?: Record<string, (text: string) => unknown>;
}

export const STACK_ROUTES: Record<StackName, StackRoute> = {
  QuotationFilters: { path: 'quotations/filters', title: 'Filter quotations', under: 'Quotations' },
  Quotation: { path: 'quotations/:id', title: 'Quotation', under: 'Quotations' },
  Revise: { path: 'quotations/:id/revise', title: 'Revise', under: 'Quotation' },
  Compare: {
    path: 'quotations/:id/compare',
    title: 'Compare',
    under: 'Quotation',
    parse: { from: Number, to: Number },
  },
  Documents: { path: 'quotations/:id/documents', title: 'Documents', under: 'Quotation' },
  OrderFilters: { path: 'orders/filters', title: 'Filter orders', under: 'Orders' },
  Order: { path: 'orders/:id', title: 'Order', under: 'Orders' },
  AssignUnit: { path: 'orders/:id/assign', title: 'Assign unit', under: 'Order' },
  Chat: { path: 'threads/:id', title: 'Chat' },
  Stores: { path: 'stores', title: 'Stores' },
  StoreForm: { path: 'stores/form/:id?', title: 'Store', under: 'Stores' },
  Units: { path: 'units', title: 'Units' },
  UnitForm: { path: 'units/form/:id?', title: 'Unit', under: 'Units' },
  Staff: { path: 'staff', title: 'Staff' },
  Settings: { path: 'settings', title: 'Settings' },
};
