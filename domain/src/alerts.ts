export const ALERT_CATEGORIES = [
  'new_quote',
  'pending_approval',
  'order_confirmed',
  'production',
  'dispatch',
] as const;
export type AlertCategory = (typeof ALERT_CATEGORIES)[number];

export const ALERT_LABELS: Record<AlertCategory, string> = {
  new_quote: 'New quotations',
  pending_approval: 'Pending approvals',
  order_confirmed: 'Confirmed orders',
  production: 'Production updates',
  dispatch: 'Dispatch events',
};
