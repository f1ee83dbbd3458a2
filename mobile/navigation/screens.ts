import type { ComponentType } from 'react';

import { DashboardRoute } from '@/app/dashboard/DashboardRoute';
import { QuotationsRoute } from '@/app/quotations/QuotationsRoute';

import { lazyScreen } from './lazy';
import type { StackName, StackProps, TabName, TabProps } from './routes';

/** In the tab bar's order; the first is home. Only a screen on which the app starts is imported directly. */
export const TAB_SCREENS: { [Name in TabName]?: ComponentType<TabProps<Name>> } = {
  Dashboard: DashboardRoute,
  Quotations: QuotationsRoute,
  Orders: lazyScreen('OrdersRoute'),
  Notifications: lazyScreen('NotificationsRoute'),
};

export const STACK_SCREENS: { [Name in StackName]?: ComponentType<StackProps<Name>> } = {
  QuotationFilters: lazyScreen('QuotationFiltersRoute'),
  Quotation: lazyScreen('QuotationRoute'),
  Revise: lazyScreen('ReviseRoute'),
  Compare: lazyScreen('CompareRoute'),
  Documents: lazyScreen('DocumentsRoute'),
  OrderFilters: lazyScreen('OrderFiltersRoute'),
  Order: lazyScreen('OrderRoute'),
  AssignUnit: lazyScreen('AssignUnitRoute'),
  Chat: lazyScreen('ChatRoute'),
  Stores: lazyScreen('StoresRoute'),
  StoreForm: lazyScreen('StoreFormRoute'),
  Units: lazyScreen('UnitsRoute'),
  UnitForm: lazyScreen('UnitFormRoute'),
  Staff: lazyScreen('StaffRoute'),
  Settings: lazyScreen('SettingsRoute'),
};
