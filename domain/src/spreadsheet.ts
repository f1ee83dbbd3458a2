export const SPREADSHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** "quotations-2027-03-31.xlsx". */
export function spreadsheetName(list: string, today: string): string {
  return `${list.toLowerCase()}-${today}.xlsx`;
}
