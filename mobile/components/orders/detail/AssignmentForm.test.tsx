import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { acceptDay, markDay } from '@/test/device';
import { httpStandIn, refusal } from '@/test/httpStandIn';
import { renderSignedIn } from '@/test/render';

import { AssignmentForm } from './AssignmentForm';

const [RECEIPT, SKETCH] = ['019a0000-0000-7000-8000-000000000001', '019a0000-0000-7000-8000-000000000002'];
const order: any = {
  id: 'o1',
  ref: 'O-2027-00001',
  status: 'confirmed',
  type: 'jewellery',
  unitId: null,
  productionDue: null,
  promisedDate: '2027-03-31',
  updatedAt: 7,
  timeline: [],
  lines: [],
  instructions: [],
  updates: [],
  sharedDocumentIds: [],
  documents: [
    { id: RECEIPT, kind: 'sales_receipt', name: 'bill.pdf', state: 'verified', mime: 'application/pdf' },
    { id: SKETCH, kind: 'design_sheet', name: 'sketch.pdf', state: 'pending', mime: 'application/pdf' },
  ],
};

async function fillIn(due: Date, onAssigned: () => void) {
  httpStandIn.on('GET /orders/o1', () => order);
  httpStandIn.on('GET /orders/o1/eligible-units', () => ({
    items: [{ id: 'u1', name: 'Surat Works', code: 'U01', city: '', openLoad: 2 }],
    nextCursor: null,
  }));
  await renderSignedIn(<AssignmentForm order={order} onAssigned={onAssigned} />);
  fireEvent.press(await screen.findByText('U01 · 2 open orders'));
  fireEvent.press(screen.getByRole('button', { name: /^Production due/ }));
  markDay(due);
  await acceptDay();
}

const sendButton = () => screen.getByRole('button', { name: 'Send to the unit' });

test('a late date from the phone’s picker is sent only once it is accepted', async () => {
  httpStandIn.on('POST /orders/o1/assign', () => ({ ...order, status: 'assigned', updatedAt: 8 }));
  const onAssigned = jest.fn();
  await fillIn(new Date(2027, 3, 1, 23, 59), onAssigned);
  expect(sendButton()).toBeDisabled();

  fireEvent.press(screen.getByText('Accept the late date'));
  fireEvent.press(sendButton());
  await waitFor(() => expect(onAssigned).toHaveBeenCalled());
  expect(httpStandIn.sent('POST /orders/o1/assign').map(({ body }) => body)).toEqual([
    {
      unitId: 'u1',
      productionDue: '2027-04-01',
      instruction: '',
      documentIds: [SKETCH],
      acceptLate: true,
      updatedAt: 7,
    },
  ]);
});

test('a refusal is shown once, at its field, and the text stays', async () => {
  httpStandIn.on('POST /orders/o1/assign', () =>
    refusal(422, 'invalid', 'Too long', { instruction: 'Too long' }),
  );
  const onAssigned = jest.fn();
  await fillIn(new Date(2027, 2, 20), onAssigned);
  fireEvent.changeText(screen.getByLabelText('Instruction'), 'Size 12');
  fireEvent.press(sendButton());

  await waitFor(() => expect(screen.getByHintText('Too long')).toHaveDisplayValue('Size 12'));
  expect(screen.getAllByText('Too long')).toHaveLength(1);
  expect(onAssigned).not.toHaveBeenCalled();
});
