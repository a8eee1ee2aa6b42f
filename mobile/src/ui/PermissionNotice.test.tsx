import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PermissionNotice } from './PermissionNotice';

test('a refused permission leads to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  render(<PermissionNotice text="No camera" />);
  fireEvent.press(await screen.findByText('Open settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
});
