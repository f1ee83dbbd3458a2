import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { httpStandIn } from '@/test/httpStandIn';
import { renderSignedIn } from '@/test/render';
import { ASHA } from '@/test/session';

import { QuotationLoader } from './QuotationLoader';
import { QuotationReview } from './QuotationReview';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ base64: 'JVBERi0=' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function (...parts) {
    return { uri: parts.join('/'), create() {} };
  },
  File: function (folder, name) {
    return { uri: `${folder.uri}/${name}`, write() {} };
  },
}));

const line = {
  key: 'a',
  description: 'Ring',
  quantity: 1,
  unitPrice: '150.00',
  lineTotal: '150.00',
  metal: null,
  stoneType: null,
  caratWeight: null,
  basis: null,
};
const content = { lines: [line], total: '150.00', requestedDate: '2027-03-31', requirements: 'Size <12>' };
const submitted = {
  ...content,
  id: 'q1',
  ref: 'Q-2027-00001',
  storeName: 'Zaveri Bazaar',
  storeCode: 'S01',
  customerLabel: 'Meera',
  type: 'jewellery',
  currency: 'INR',
  status: 'submitted',
  currentRevision: 1,
  unreadCount: 2,
  updatedAt: 1,
  closedAt: null,
  notes: [],
  documents: [],
  requiredKinds: [],
  timeline: [],
  revisions: [{ ...content, number: 1, authorName: 'Desk', authorRole: 'store', createdAt: 1 }],
};
const opened = { ...submitted, status: 'under_review', updatedAt: 2 };
const approval = {
  id: 'e1',
  action: 'quotation.approve',
  actorId: ASHA.id,
  actorName: ASHA.name,
  actorRole: 'admin',
  revision: 1,
  at: 3,
};

async function showQuotation() {
  httpStandIn.on('GET /quotations/q1', () => submitted);
  httpStandIn.on('POST /quotations/q1/open', () => opened);
  httpStandIn.on('GET /quotations/queue', () => ({ next: null, waiting: 0, waitingSince: null }));
  await renderSignedIn(
    <QuotationLoader id="q1" title="Quotation">
      {(quotation) => <QuotationReview quotation={quotation} />}
    </QuotationLoader>,
  );
  await screen.findByText('Q-2027-00001');
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('an approval carries the version from the opening, and is confirmed with a haptic', async () => {
  httpStandIn.on('POST /quotations/q1/approve', () => ({
    ...opened,
    status: 'approved',
    updatedAt: 3,
    timeline: [approval],
  }));
  await showQuotation();
  await screen.findByText('Under review');
  fireEvent.press(screen.getByLabelText('Approve'));
  expect(await screen.findByText('2 unread messages in the chat.')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Confirm approval'));

  await screen.findByText('Approved by Asha Mehta');
  expect(httpStandIn.sent('POST /quotations/q1/approve')).toMatchObject([
    { body: { updatedAt: 2 }, key: expect.any(String) },
  ]);
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test('a quotation is not opened until the app is in the foreground', async () => {
  AppState.currentState = 'background';
  await showQuotation();
  expect(httpStandIn.sent('POST /quotations/q1/open')).toEqual([]);

  AppState.currentState = 'active';
  await act(async () => jest.mocked(AppState.addEventListener).mock.calls.at(-1)![1]('active'));
  expect(await screen.findByText('Under review')).toBeOnTheScreen();
});

test('Share hands a PDF named after the reference to the share sheet', async () => {
  await showQuotation();
  fireEvent.press(screen.getByLabelText('Share as PDF'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/shared/Q-2027-00001.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  expect(jest.mocked(printToFileAsync).mock.calls[0][0].html).toMatch(/Size &#60;12&#62;[^]*₹150\.00/);
});
