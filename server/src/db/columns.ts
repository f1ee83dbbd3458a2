/** SQLite has no booleans, so both databases store 0 or 1. */
export type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
