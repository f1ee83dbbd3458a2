/** Node and Chrome still report these zones by their cities' former names. */
const RENAMED: Record<string, string> = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

export const presentZoneName = (zone: string): string => RENAMED[zone] ?? zone;

/** The zone of the machine or phone that this runs on. */
export function localZone(): string {
  return presentZoneName(Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC');
}
