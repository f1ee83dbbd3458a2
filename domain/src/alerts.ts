export const ALERT_CATEGORIES = [
  'new_quote',
  'pending_approval',
  'order_confirmed',
  'production',
  'dispatch',
] as const;
export type AlertCategory = (typeof ALERT_CATEGORIES)[number];

/** What can be silenced. A chat message raises an alert too, but has no category, since it makes no inbox entry. */
export const ALERT_SWITCHES = [...ALERT_CATEGORIES, 'message'] as const;
export type AlertSwitch = (typeof ALERT_SWITCHES)[number];

export const ALERT_LABELS: Record<AlertSwitch, string> = {
  new_quote: 'New quotations',
  pending_approval: 'Pending approvals',
  order_confirmed: 'Confirmed orders',
  production: 'Production updates',
  dispatch: 'Dispatch events',
  message: 'Chat messages',
};
