import { fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { renderSignedIn } from '@/test/render';

import { PermissionHint } from './PermissionHint';

test("a denied permission shows a hint that leads to the phone's settings", async () => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue({ status: 'denied', granted: false } as any);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderSignedIn(<PermissionHint />);

  expect(await screen.findByText('Notifications are turned off')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});
