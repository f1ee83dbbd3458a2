import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('only a tap on the same spot within 400 ms is ignored, whichever control it lands on', () => {
  const pressed: string[] = [];
  render(
    <>
      <Button label="Verify" onPress={() => pressed.push('Verify')} />
      <Button label="Reject" onPress={() => pressed.push('Reject')} />
    </>,
  );
  const tap = (label: string, pageX: number, timestamp: number) =>
    fireEvent.press(screen.getByRole('button', { name: label }), {
      nativeEvent: { pageX, pageY: 500, timestamp },
    });

  tap('Verify', 100, 1000);
  tap('Reject', 108, 1250);
  expect(pressed).toEqual(['Verify']);
  tap('Reject', 108, 1420);
  tap('Verify', 200, 1500);
  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
  expect(pressed).toEqual(['Verify', 'Reject', 'Verify', 'Reject']);
});
