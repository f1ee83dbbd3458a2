import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { dateDialog } from './dateDialogStandIn';

export const KEYBOARD_HEIGHT = 300;

/** iOS announces the keyboard before and after it moves; Android only after. */
function moveKeyboard(move: 'Show' | 'Hide', height: number) {
  const event = { endCoordinates: { screenX: 0, screenY: 844 - height, width: 390, height } };
  return act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${move}`, event);
    DeviceEventEmitter.emit(`keyboardDid${move}`, event);
  });
}

export const showKeyboard = () => moveKeyboard('Show', KEYBOARD_HEIGHT);
export const hideKeyboard = () => moveKeyboard('Hide', 0);

const calendar = () => screen.UNSAFE_queryByType(DateTimePicker);

/** The day that the open date picker marks, or null when none is open. */
export function markedDay(): Date | null {
  return Platform.OS === 'ios' ? (calendar()?.props.value ?? null) : dateDialog.marked;
}

export function markDay(day: Date) {
  if (Platform.OS === 'android') dateDialog.marked = day;
  else fireEvent(calendar()!.children[0] as any, 'change', { nativeEvent: { timestamp: day.getTime() } });
}

/** Done on iOS, and the dialog's OK on Android. */
export async function acceptDay() {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  else await act(async () => dateDialog.close('dateSetAction'));
}
