import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from './DateField';

const picker = () => screen.UNSAFE_getByType(DateTimePicker);

test('the picked day comes out as it was shown, even at its last minute', () => {
  const onChange = jest.fn();
  render(<DateField label="Due" value="2027-03-30" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due: 30 Mar 2027' }));
  expect(picker().props.value.getDate()).toBe(30);

  fireEvent(picker(), 'valueChange', {}, new Date(2027, 2, 31, 23, 59));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenLastCalledWith('2027-03-31');
  expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
});

test('an empty field opens on an allowed day', () => {
  render(<DateField label="Due" value={null} min="2999-01-01" onChange={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due: Choose a date' }));
  expect(picker().props.value.getFullYear()).toBe(2999);
});

test('clearing gives null', () => {
  const onChange = jest.fn();
  render(<DateField label="Due" value="2027-03-30" clearable onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear Due' }));
  expect(onChange).toHaveBeenCalledWith(null);
});
