import type { ComponentType } from 'react';

import { lazyScreen } from '@/components/shared/frames/lazy';
import { DashboardRoute } from '@/app/dashboard/DashboardRoute';
import { QuotationRoute } from '@/app/quotations/QuotationRoute';
import { QuotationsRoute } from '@/app/quotations/QuotationsRoute';
import type { IconName } from '@/components/ui/Icon';

import type { StackName, StackProps, TabName, TabProps } from './routes';

interface TabScreen<Name extends TabName> {
  component: ComponentType<TabProps<Name>>;
  path: string;
  icon: IconName;
  activeIcon: IconName;
}

interface StackScreen<Name extends StackName> {
  component: ComponentType<StackProps<Name>>;
  path: string;
  title: string;
  /** Where Back leads when the screen was opened by a link. A stack screen named here gets the same id. */
  under?: TabName | StackName;
  parse?: Record<string, (text: string) => unknown>;
}

/** In the tab bar's order; the first is home. A name in `routes.ts` without a row here does not compile. */
export const TAB_SCREENS: { [Name in TabName]: TabScreen<Name> } = {
  Dashboard: { component: DashboardRoute, path: '', icon: 'grid-outline', activeIcon: 'grid' },
  Quotations: {
    component: QuotationsRoute,
    path: 'quotations',
    icon: 'document-text-outline',
    activeIcon: 'document-text',
  },
  Chats: {
    component: lazyScreen('ChatsRoute'),
    path: 'chats',
    icon: 'chatbubbles-outline',
    activeIcon: 'chatbubbles',
  },
  Orders: { component: lazyScreen('OrdersRoute'), path: 'orders', icon: 'cube-outline', activeIcon: 'cube' },
};

export const STACK_SCREENS: { [Name in StackName]: StackScreen<Name> } = {
  QuotationFilters: {
    component: lazyScreen('QuotationFiltersRoute'),
    path: 'quotations/filters',
    title: 'Filter quotations',
    under: 'Quotations',
  },
  Quotation: {
    component: QuotationRoute,
    path: 'quotations/:id',
    title: 'Quotation',
    under: 'Quotations',
  },
  Revise: {
    component: lazyScreen('ReviseRoute'),
    path: 'quotations/:id/revise',
    title: 'Revise',
    under: 'Quotation',
  },
  Compare: {
    component: lazyScreen('CompareRoute'),
    path: 'quotations/:id/compare',
    title: 'Compare',
    under: 'Quotation',
    parse: { from: Number, to: Number },
  },
  Documents: {
    component: lazyScreen('DocumentsRoute'),
    path: 'quotations/:id/documents',
    title: 'Documents',
    under: 'Quotation',
  },
  FullRecord: {
    component: lazyScreen('FullRecordRoute'),
    path: 'quotations/:id/record',
    title: 'Full record',
    under: 'Quotation',
  },
  OrderFilters: {
    component: lazyScreen('OrderFiltersRoute'),
    path: 'orders/filters',
    title: 'Filter orders',
    under: 'Orders',
  },
  Order: { component: lazyScreen('OrderRoute'), path: 'orders/:id', title: 'Order', under: 'Orders' },
  AssignUnit: {
    component: lazyScreen('AssignUnitRoute'),
    path: 'orders/:id/assign',
    title: 'Assign unit',
    under: 'Order',
  },
  Chat: {
    component: lazyScreen('ChatRoute'),
    path: 'threads/:id',
    title: 'Chat',
    parse: { seq: Number },
  },
  Notifications: {
    component: lazyScreen('NotificationsRoute'),
    path: 'notifications',
    title: 'Notifications',
  },
  Stores: { component: lazyScreen('StoresRoute'), path: 'stores', title: 'Stores' },
  StoreForm: {
    component: lazyScreen('StoreFormRoute'),
    path: 'stores/form/:id?',
    title: 'Store',
    under: 'Stores',
  },
  Units: { component: lazyScreen('UnitsRoute'), path: 'units', title: 'Units' },
  UnitForm: {
    component: lazyScreen('UnitFormRoute'),
    path: 'units/form/:id?',
    title: 'Unit',
    under: 'Units',
  },
  Access: {
    component: lazyScreen('AccessRoute'),
    path: 'access',
    title: 'Who has access',
    under: 'Settings',
  },
  Staff: { component: lazyScreen('StaffRoute'), path: 'staff', title: 'Staff' },
  Settings: { component: lazyScreen('SettingsRoute'), path: 'settings', title: 'Settings' },
};

export const TAB_NAMES = Object.keys(TAB_SCREENS) as TabName[];
export const STACK_NAMES = Object.keys(STACK_SCREENS) as StackName[];
