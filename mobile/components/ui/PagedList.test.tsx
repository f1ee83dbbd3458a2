import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';
import { PagedList, type PageSource } from './PagedList';

const error = { message: 'The server did not answer.' };

function show(items: string[], state: Partial<PageSource>) {
  const source = {
    isPending: false,
    isFetching: false,
    error: null,
    refetch: jest.fn(async () => {}),
    fetchNextPage: jest.fn(),
    ...state,
  };
  const list = (changes = {}) => (
    <PagedList
      items={items}
      keyOf={(item) => item}
      renderItem={(item) => <AppText>{item}</AppText>}
      source={{ ...source, ...changes }}
      empty={{ icon: 'cube-outline', message: 'No orders yet.' }}
    />
  );
  render(list());
  return { ...source, change: (changes: Partial<PageSource>) => screen.rerender(list(changes)) };
}

test('a list with nothing in it says so', async () => {
  show([], {});
  expect(await screen.findByText('No orders yet.')).toBeTruthy();
});

test('a failed load gives its cause and a retry, never the empty line', async () => {
  const source = show([], { error });
  expect(await screen.findByText(error.message)).toBeTruthy();
  expect(screen.queryByText('No orders yet.')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(source.refetch).toHaveBeenCalledTimes(1);
});

test('offline with nothing saved, it says what it waits for', async () => {
  show([], { isPending: true, isPaused: true });
  expect(await screen.findByText(/when the connection is back/)).toBeTruthy();
});

test('a failed next page keeps the rows and is asked for again only on Retry', async () => {
  const source = show(['first row'], { error, hasNextPage: true, isFetchNextPageError: true });
  expect(await screen.findByText('first row')).toBeTruthy();
  expect(source.fetchNextPage).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(source.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('an end that is reached during a refetch loads the next page once that is over', async () => {
  const source = show(['first row'], { hasNextPage: true, isFetching: true });
  fireEvent(await screen.findByText('first row'), 'endReached');
  expect(source.fetchNextPage).not.toHaveBeenCalled();
  source.change({ isFetching: false });
  expect(source.fetchNextPage).toHaveBeenCalledTimes(1);
});
