/** Text lengths count code points. */
export const LIMITS = {
  lines: 200,
  quantity: 100_000,
  /** Unit prices, line totals and totals stay below this. */
  amount: '10000000000000',
  requirements: 10_000,
  note: 4_000,
  label: 500,
  message: 4_000,
  jsonBytes: 1_048_576,
  /** 200 lines that are each a percentage of all above take 22,500. */
  jsonValues: 25_000,
  /** The longest message, with every character escaped, takes 48,000. */
  socketEventBytes: 131_072,
  fileBytes: 15 * 1_048_576,
  imagePixels: 120_000_000,
  submittedDocuments: 10,
  exportRows: 100_000,
  pageSize: 100,
  /** Counts that need a scan (unread messages, search matches) stop here and show as "99+". */
  countCap: 100,
  /** The review queue is counted this far. */
  queueCount: 1_000,
  /** How many skipped quotations the queue remembers. */
  skipped: 100,
} as const;
