/** Messages that the app and the server both show, to the letter. */
export const WORDING = {
  accessDisabled: 'Access disabled',
  unknownAdmin: 'Not an authorised admin',
  conflict: 'Changed by someone else — reload',
  reasonRequired: 'Reason required',
  carrierRequired: 'Carrier required',
  noQuotations: "No quotations yet. Stores' submissions will appear here.",
  offline: 'Offline',
  sending: 'Sending…',
} as const;
