import InboxScreen from '../../screens/notifications/InboxScreen.jsx';

export const notificationRoutes = [
  { name: 'Inbox', component: InboxScreen, path: 'notifications' },
];
