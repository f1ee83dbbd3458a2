/** What people type, and whether it finds a record with these fields. */
export const SEARCH_CASES: { fields: string[]; finds: string[]; misses?: string[] }[] = [
  {
    fields: ['Ramesh Kumar Agarwal'],
    finds: ['agarwal ramesh', 'ramesh agarwal', 'RAM aga', 'Agarwal,Ramesh', 'mesh', 'ramesh & kumar'],
    misses: ['ramesh gupta', 'me', 'rameshkumar', '&'],
  },
  { fields: ["Maria D'Souza"], finds: ['dsouza', 'd souza', 'D’Souza', 'so'], misses: ['ou'] },
  { fields: ['Joan Dsouza'], finds: ["D'Souza"] },
  {
    fields: ['R. K. Jewellers'],
    finds: ['rk jewellers', 'R.K. Jewellers', 'R.K.Jewellers', 'k'],
    misses: ['kr'],
  },
  { fields: ['RK Gems'], finds: ['r k gems', 'R.K. Gems'] },
  { fields: ['Asha (Rao)'], finds: ['r', 'ra', 'rao asha'] },
  { fields: ['Anita 98200 12345'], finds: ['9820012345', '98200-12345', '982 001 2345', '१२३४५'] },
  {
    fields: ['Can you do 1,20,000?'],
    finds: ['120000', '1,20,000', '120,000', '₹120000'],
    misses: ['20,001'],
  },
  { fields: ['क़ीमत बताइए'], finds: ['कीमत', '\u0958ीमत', 'बत'], misses: ['kimat', 'कमत'] },
  { fields: ['ÉMILIE Größe'], finds: ['emilie grosse', 'E\u0301milie'] },
  { fields: ['Rose gold, thanks🙏 ❤️'], finds: ['rose-gold', '🙏', '❤'], misses: ['👍'] },
  {
    fields: ['Q-2027-00042', '43 carats'],
    finds: ['42', '#42', 'Q-2027-42', 'Q-2027-0042', 'q 2027 00042', 'Q202700042'],
    misses: ['Q-2027-43', 'Q-2026-42', 'O-2027-42'],
  },
  {
    fields: ['Asha Rao', 'S01', 'Emerald drop earrings'],
    finds: ['asha s01', 'emerald', 'rao earrings'],
    misses: ['raos01'],
  },
];
