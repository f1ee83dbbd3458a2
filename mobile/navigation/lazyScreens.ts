// Everything but the dashboard, the quotations list, a quotation and its approval. It is one chunk on purpose: Expo moves whatever two
// lazy chunks share, such as zod, into a script that loads before the first paint.
export { SignInRoute } from '@/app/auth/SignInRoute';
export { AssignUnitRoute } from '@/app/orders/AssignUnitRoute';
export { OrderFiltersRoute } from '@/app/orders/OrderFiltersRoute';
export { OrderRoute } from '@/app/orders/OrderRoute';
export { OrdersRoute } from '@/app/orders/OrdersRoute';
export { DocumentsRoute } from '@/app/quotations/DocumentsRoute';
export { FullRecordRoute } from '@/app/quotations/FullRecordRoute';
export { QuotationFiltersRoute } from '@/app/quotations/QuotationFiltersRoute';
export { AccessRoute } from '@/app/settings/AccessRoute';
export { SettingsRoute } from '@/app/settings/SettingsRoute';
export { ReviseRoute } from '@/app/quotations/ReviseRoute';
export { CompareRoute } from '@/app/quotations/CompareRoute';
export { NotificationsRoute } from '@/app/notifications/NotificationsRoute';
export { ChatRoute } from '@/app/chat/ChatRoute';
export { ChatsRoute } from '@/app/chat/ChatsRoute';
export { StoresRoute } from '@/app/directory/StoresRoute';
export { StoreFormRoute } from '@/app/directory/StoreFormRoute';
export { UnitsRoute } from '@/app/directory/UnitsRoute';
export { UnitFormRoute } from '@/app/directory/UnitFormRoute';
export { StaffRoute } from '@/app/directory/StaffRoute';
export { OwnNameSheet } from '@/components/directory/staff/OwnNameSheet';
export { NewKeySheet } from '@/components/directory/sites/NewKeySheet';

// The quotation screen's parts that need a form or a picture library.
export { NoteSheet } from '@/components/quotations/detail/NoteSheet';
export { RejectSheet } from '@/components/quotations/detail/RejectSheet';
export { CloseSheet, ReopenSheet, RestartSheet } from '@/components/quotations/detail/SecondThoughtSheets';
export { Thumbnail } from '@/components/shared/files/Thumbnail';
