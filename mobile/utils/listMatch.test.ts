import { COMPARE_BY, type ListedRecord } from './listMatch';

test('the sort by total keeps each currency together, as the server does', () => {
  const sorted = ['USD 5000.00', 'USD 40.00', 'INR 10000.00', 'INR 300.00'];
  const rows = [...sorted].reverse().map((ref) => {
    const [currency, total] = ref.split(' ');
    return { ref, currency, total } as ListedRecord;
  });
  expect(rows.sort(COMPARE_BY.total).map(({ ref }) => ref)).toEqual(sorted);
});
