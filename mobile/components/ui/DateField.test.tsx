import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { acceptDay, markDay, markedDay } from '@/test/device';
import { DateField } from './DateField';

test('the picked day comes out as it was shown, even at its last minute', async () => {
  const onChange = jest.fn();
  render(<DateField label="Due" value="2027-03-30" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due: 30 Mar 2027' }));
  expect(markedDay()?.getDate()).toBe(30);

  markDay(new Date(2027, 2, 31, 23, 59));
  await acceptDay();

  expect(onChange).toHaveBeenLastCalledWith('2027-03-31');
  expect(markedDay()).toBeNull();
});

test('a live update leaves the open picker on the day that was marked', async () => {
  const onChange = jest.fn();
  render(<DateField label="Due" value="2027-03-30" onChange={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due: 30 Mar 2027' }));
  markDay(new Date(2027, 5, 15, 12));

  screen.rerender(<DateField label="Due" value="2027-03-30" onChange={onChange} />);
  await acceptDay();

  expect(onChange).toHaveBeenLastCalledWith('2027-06-15');
});

test('an empty field opens on an allowed day, and its picker closes with the screen', () => {
  render(
    <View>
      <DateField label="Due" value={null} min="2999-01-01" onChange={jest.fn()} />
    </View>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Due: Choose a date' }));
  expect(markedDay()?.getFullYear()).toBe(2999);

  screen.rerender(<View />);
  expect(markedDay()).toBeNull();
});

test('clearing gives null', () => {
  const onChange = jest.fn();
  render(<DateField label="Due" value="2027-03-30" clearable onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear Due' }));
  expect(onChange).toHaveBeenCalledWith(null);
});
