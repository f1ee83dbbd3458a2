import type { ActivityTables } from './activity.ts';
import type { ChatTables } from './chat.ts';
import type { CompanyTables } from './company.ts';
import type { OrderTables } from './orders.ts';
import type { PeopleTables } from './people.ts';
import type { QuotationTables } from './quotations.ts';

export interface Tables
  extends PeopleTables, QuotationTables, ChatTables, OrderTables, ActivityTables, CompanyTables {}
