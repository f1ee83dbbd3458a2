import { priceLines } from '@rqa/domain/lines';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderSignedIn } from '@/test/render';

import { EditorList } from './EditorList';
import { LineTools } from './LineTools';
import { OperatorKeys } from './OperatorKeys';
import { useRevisionForm } from './useRevisionForm';

// Each line draws its tools last, so this counts the lines that are drawn again.
jest.mock('./LineTools', () => ({ LineTools: jest.fn(() => null) }));

const terms = { type: 'jewellery', currency: 'INR' };
const { value: content } = priceLines(
  [
    { key: 'gold', basis: { kind: 'weight', grams: '10', rate: '12800' } },
    { key: 'stone', unitPrice: '5000' },
    { key: 'making', basis: { kind: 'percent', percent: '12', of: ['gold'] } },
  ].map((line) => ({ ...line, description: line.key, quantity: 1 })),
  terms,
);
const quotation = {
  ...terms,
  id: 'q1',
  currentRevision: 1,
  lines: content.lines,
  revisions: [{ ...content, number: 1, requestedDate: '2027-03-31' }],
};

function Form() {
  const editor = useRevisionForm(quotation);
  return (
    <>
      <EditorList editor={editor} />
      <OperatorKeys editor={editor} />
    </>
  );
}

test('a key press redraws the line and those that depend on it, and no other', async () => {
  await renderSignedIn(<Form />);
  const rate = await screen.findByLabelText('Rate a gram, line 1');
  LineTools.mockClear();
  fireEvent.changeText(rate, '13000');
  expect(await screen.findByText('→ ₹15,600.00')).toBeTruthy();
  expect(new Set(LineTools.mock.calls.map(([{ number }]) => number))).toEqual(new Set([1, 3]));
});

test('an operator key adds to the selected price, and leaves the caret after it', async () => {
  await renderSignedIn(<Form />);
  const price = await screen.findByLabelText('Unit price, line 2');
  fireEvent(price, 'focus');
  fireEvent.press(screen.getByRole('button', { name: 'Times' }));
  expect(price.props).toMatchObject({
    inputMode: 'decimal',
    value: '5000.00×',
    selection: { start: 8, end: 8 },
  });
  fireEvent.changeText(price, '5000.00×2');
  expect(await screen.findByText('→ ₹10,000.00')).toBeTruthy();
  expect(price.props.selection).toBeUndefined();
});
