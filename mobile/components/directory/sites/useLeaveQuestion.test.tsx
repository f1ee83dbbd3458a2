import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderSignedIn } from '@/test/render';

import { useLeaveQuestion } from './useLeaveQuestion';

const Form = ({ unsaved }: { unsaved: boolean }) => useLeaveQuestion(unsaved, () => {}).question;
const canSwipeBack = () => screen.UNSAFE_getByType('RNSScreen' as any).props.gestureEnabled;

test('the back swipe of iOS is off while there are unsaved edits', async () => {
  await renderSignedIn(<Form unsaved />);
  expect(canSwipeBack()).toBe(false);

  screen.rerender(<Form unsaved={false} />);

  // Android's own back gesture does not go through the screen.
  expect(canSwipeBack()).toBe(Platform.OS === 'ios');
});
