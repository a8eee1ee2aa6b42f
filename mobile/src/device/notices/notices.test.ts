import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { systemNotices } from '.';

const notice = { id: 'n1', title: 'Nova poruka', body: '<b>Cijena</b>?', link: '/saved' };

test("a notice goes to the system with its link, and a user's text stays text", async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: 1 });
  expect(await systemNotices.show(notice)).toBe(true);
  const body = Platform.OS === 'android' ? '&lt;b&gt;Cijena&lt;/b&gt;?' : notice.body;
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'n1', body, data: { link: '/saved' } }),
  );
});

test('without permission it says so, for the app to show a toast instead', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: 0 });
  expect(await systemNotices.show(notice)).toBe(false);
});

test('a tap opens the link, and a swipe does not', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(null);
  const opened = jest.fn();
  systemNotices.onOpen(opened);
  const [[hear]] = notifee.onForegroundEvent.mock.calls;
  for (const type of [EventType.DISMISSED, EventType.PRESS])
    await hear({ type, detail: { notification: { id: 'n1', data: { link: '/saved' } } } });
  expect(opened.mock.calls).toEqual([[{ id: 'n1', link: '/saved' }]]);
});
