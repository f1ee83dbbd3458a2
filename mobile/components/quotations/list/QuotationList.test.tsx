import type { QuotationSummary } from '@rqa/domain/schemas/quotations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { queryClient } from '@/config/queryClient';
import { useLiveUpdates } from '@/hooks/cache/useLiveUpdates';
import { useChatUpdates } from '@/hooks/chat/useChats';
import { isSocketConnected } from '@/services/realtime/socket';
import { httpStandIn } from '@/test/httpStandIn';
import { renderSignedIn } from '@/test/render';
import { quotationRowSample } from '@/test/samples';
import { ASHA, setReachable } from '@/test/session';
import { socketStandIn } from '@/test/socketStandIn';

import { QuotationList } from './QuotationList';

const first = quotationRowSample(1);
const second = quotationRowSample(2, { customerLabel: 'Élan Traders' });
let onServer: QuotationSummary[];

function LiveList() {
  useLiveUpdates();
  useChatUpdates();
  return <QuotationList />;
}

const settled = () =>
  waitFor(() => expect([isSocketConnected(), queryClient.isFetching()]).toEqual([true, 0]));

function announce(row: QuotationSummary, from: QuotationSummary['status'] | null) {
  const { id, ref, status, updatedAt } = row;
  const change = {
    subjectId: id,
    ref,
    action: 'quotation.submit',
    from,
    to: status,
    updatedAt,
    row,
  } as const;
  act(() => socketStandIn.emit('status:changed', { subjectType: 'quotation', ...change }));
}

beforeEach(async () => {
  onServer = [first];
  httpStandIn.on('GET /quotations', () => ({ items: onServer, nextCursor: null }));
  await renderSignedIn(<LiveList />);
  await screen.findByText(first.ref);
  await settled();
});

test('pulling down loads the list afresh', async () => {
  onServer = [second, first];

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText(second.ref)).toBeVisible();
});

test('an arrival stays behind the pill, even through the catch-up after a reconnect', async () => {
  onServer = [second, { ...first, status: 'approved' }];
  announce(second, null);
  await setReachable(false);
  await setReachable(true);
  await waitFor(() => expect(screen.getByTestId('quotation-row')).toHaveTextContent(/Approved/));
  expect(screen.queryByText(second.ref)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show 1 new' }));

  expect(await screen.findByText(second.ref)).toBeVisible();
});

test('only an arrival that fits the search is counted', async () => {
  fireEvent.changeText(screen.getByLabelText('Search quotations'), 'MEERA');
  await waitFor(() => expect(httpStandIn.sent('GET /quotations').at(-1)?.params.q).toBe('MEERA'));
  await settled();
  await screen.findByText(first.ref);

  announce(second, null);
  announce(quotationRowSample(3), null);

  expect(screen.getByRole('button', { name: 'Show 1 new' })).toBeVisible();
});

test("an event that comes late does not undo a newer one, and one's own messages are not unread", async () => {
  announce({ ...first, status: 'approved', updatedAt: 30 }, 'under_review');
  announce({ ...first, status: 'under_review', updatedAt: 20 }, 'submitted');
  const thread = { subjectType: 'quotation', subjectId: first.id, threadId: first.threadId } as const;
  act(() => {
    socketStandIn.emit('thread:activity', { ...thread, seq: 1, authorId: ASHA.id });
    socketStandIn.emit('thread:activity', { ...thread, seq: 2, authorId: 'store-desk' });
  });

  await screen.findByText('1 unread');
  expect(screen.getByTestId('quotation-row')).toHaveTextContent(/Approved/);
});
