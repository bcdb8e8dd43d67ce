export const INBOX_ROUTE = {
  name: 'Inbox',
  getComponent: () => require('../screens/shared/InboxScreen').default,
  path: 'inbox',
  titleKey: 'inbox:title',
  icon: 'notifications',
};

export const PROFILE_ROUTE = {
  name: 'Profile',
  getComponent: () => require('../screens/account/ProfileScreen').default,
  path: 'profile',
  titleKey: 'account:profile.title',
  icon: 'person',
};

export const MESSAGES_ROUTE = {
  name: 'Messages',
  getComponent: () => require('../screens/shared/MessagesScreen').default,
  path: 'tasks/:taskId/messages',
  titleKey: 'task:messages.title',
};
