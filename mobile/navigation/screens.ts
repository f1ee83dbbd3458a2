import type { ComponentType } from 'react';

import { DashboardRoute } from '@/app/dashboard/DashboardRoute';
import { QuotationsRoute } from '@/app/quotations/QuotationsRoute';

import { late } from './late';
import type { StackName, StackProps, TabName, TabProps } from './routes';

/** In the tab bar's order; the first is home. Only a screen on which the app starts is imported directly. */
export const TAB_SCREENS: { [Name in TabName]?: ComponentType<TabProps<Name>> } = {
  Dashboard: DashboardRoute,
  Quotations: QuotationsRoute,
  Orders: late('OrdersRoute'),
  Notifications: late('NotificationsRoute'),
};

export const STACK_SCREENS: { [Name in StackName]?: ComponentType<StackProps<Name>> } = {
  QuotationFilters: late('QuotationFiltersRoute'),
  Quotation: late('QuotationRoute'),
  Revise: late('ReviseRoute'),
  Compare: late('CompareRoute'),
  Documents: late('DocumentsRoute'),
  OrderFilters: late('OrderFiltersRoute'),
  Order: late('OrderRoute'),
  AssignUnit: late('AssignUnitRoute'),
  Chat: late('ChatRoute'),
  Stores: late('StoresRoute'),
  StoreForm: late('StoreFormRoute'),
  Units: late('UnitsRoute'),
  UnitForm: late('UnitFormRoute'),
  Staff: late('StaffRoute'),
  Settings: late('SettingsRoute'),
};
