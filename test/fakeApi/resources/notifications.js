import { createPage, findById } from '../responses';

export const notificationsResource = {
  createState: () => ({ notifications: [] }),
  handlers: {
    listNotifications: ({ state }) => createPage(state.notifications),
    markNotificationRead: ({ params, state }) => {
      findById(state.notifications, params.notification_id).isRead = true;
    },
    markNotificationsRead: ({ body, state }) => {
      for (const notification of state.notifications) {
        notification.isRead ||= Number(notification.id) <= Number(body.newestId);
      }
    },
  },
};
