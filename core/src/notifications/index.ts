import { z } from 'zod';

import { defineRoute, done, id, moment, pageOf, pageQuery, text, type ServerEvent } from '../api';

export const notification = z.object({
  id,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  /** The page of the app that it opens. */
  link: z.string(),
  listing_ids: z.array(id),
  is_seen: z.boolean(),
  created_at: moment,
});
export type Notification = z.infer<typeof notification>;

export const notificationSent = {
  name: 'notification:new',
  payload: notification,
} satisfies ServerEvent;

export const listNotifications = defineRoute({
  method: 'GET',
  path: '/notifications',
  summary: "The member's notifications, newest first",
  access: 'member',
  query: pageQuery,
  response: pageOf(notification).extend({ unseen: z.number(), by_mail: z.boolean() }),
});

export const markNotificationsSeen = defineRoute({
  method: 'POST',
  path: '/notifications/seen',
  summary: 'Mark notifications as seen, which keeps them from being mailed',
  access: 'member',
  body: z.object({ ids: z.array(id).min(1).max(500) }),
  response: done,
});

export const setNotificationMail = defineRoute({
  method: 'PUT',
  path: '/notifications/settings',
  summary: 'Choose whether notifications that stay unseen are also mailed',
  access: 'member',
  body: z.object({ by_mail: z.boolean() }),
  response: done,
});

export const registerPushToken = defineRoute({
  method: 'PUT',
  path: '/push-token',
  summary: "Store this device's push token, for as long as its session lasts",
  access: 'member',
  body: z.object({ token: text(200).min(1) }),
  response: done,
});
