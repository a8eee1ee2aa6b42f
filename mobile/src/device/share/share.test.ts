import { Platform, Share } from 'react-native';

import { shareLink } from '.';

test('the share sheet gets the address exactly once', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const url = 'https://example.com/listing/1';

  expect(await shareLink({ title: 'Flat', text: 'Flat, 150,000 KM', url })).toBe('offered');

  expect(share.mock.calls[0]?.[0]).toEqual(
    Platform.OS === 'ios'
      ? { message: 'Flat, 150,000 KM', url }
      : { title: 'Flat', message: `Flat, 150,000 KM\n${url}` },
  );
});
