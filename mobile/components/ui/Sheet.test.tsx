import { render, screen, waitFor } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { hideKeyboard, KEYBOARD_HEIGHT, showKeyboard } from '@/test/device';
import { isModalUp } from '@/test/modalStandIn';
import { Sheet } from './Sheet';

const sheet = (title: string, visible: boolean, onHidden?: () => void) => (
  <Sheet key={title} title={title} visible={visible} onClose={() => {}} onHidden={onHidden} />
);

test('a sheet says that it has gone only once a picker can open', async () => {
  const modalUpWhenHidden: boolean[] = [];
  const onHidden = () => modalUpWhenHidden.push(isModalUp());
  render(sheet('Attach', true, onHidden));
  await screen.findByText('Attach');

  screen.rerender(sheet('Attach', false, onHidden));

  await waitFor(() => expect(modalUpWhenHidden).toEqual([false]));
});

test.each([
  ['closes', [sheet('Menu', false)]],
  ['is unmounted', []],
])('a sheet appears although it was opened as another %s', async (_how, leaving) => {
  render(<View>{[sheet('Menu', true)]}</View>);
  await screen.findByText('Menu');

  screen.rerender(<View>{[...leaving, sheet('Forward', true)]}</View>);

  expect(await screen.findByText('Forward')).toBeTruthy();
  await waitFor(() => expect(screen.queryByText('Menu')).toBeNull());
});

test('a sheet that arrives while another is open appears, at the latest once that one closes', async () => {
  render(<View>{[sheet('Menu', true)]}</View>);
  await screen.findByText('Menu');
  screen.rerender(<View>{[sheet('Menu', true), sheet('Send this link', true)]}</View>);

  screen.rerender(<View>{[sheet('Menu', false), sheet('Send this link', true)]}</View>);

  expect(await screen.findByText('Send this link')).toBeTruthy();
});

test('a sheet opened from inside another does not wait for it', async () => {
  const outer = (innerOpen: boolean) => (
    <Sheet title="Filters" visible onClose={() => {}}>
      {sheet('Store', innerOpen)}
    </Sheet>
  );
  render(outer(false));
  await screen.findByText('Filters');

  screen.rerender(outer(true));

  expect(await screen.findByText('Store')).toBeTruthy();
});

test('on Android, a sheet stays above a keyboard that was up before it opened', async () => {
  await showKeyboard();
  render(sheet('Check your inbox', true));
  await screen.findByText('Check your inbox');
  // iOS takes the keyboard away for a modal, and announces it again for the modal's own field.
  const room = Platform.OS === 'android' ? { height: KEYBOARD_HEIGHT } : undefined;
  expect(screen.queryByTestId('keyboard-room')?.props.style).toEqual(room);

  await hideKeyboard();

  expect(screen.queryByTestId('keyboard-room')).toBeNull();
});
