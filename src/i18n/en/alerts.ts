export const alerts = {
  title: 'Alerts',
  bellLabel: 'Alerts, {{count}} unread',
  cappedCount: '{{count}}+',
  opensAfterSheet: 'Your alerts will open when you’re done here',
  unread: 'New',
  unreadCount: '{{count}} unread',
  allRead: 'No unread alerts',
  markAllRead: 'Mark all as read',
  retention: 'Alerts are kept for 90 days.\nThe unlock log keeps every event.',
  empty: {
    title: 'All quiet',
    message: 'A low battery or a denied attempt will show up here.',
    action: 'Choose your alerts',
  },
  permission: {
    hint: 'Notifications are off, so you may miss a low battery.',
    memberHint: 'Notifications are off, so you may miss a problem with a lock.',
    actions: { requestable: 'Turn on', blocked: 'Open Settings' },
    granted: 'Notifications are on for this phone.',
  },
  settings: {
    title: 'Notifications',
    open: 'Notification settings',
    section: 'Tell me about',
    lowBattery: {
      title: 'Low battery',
      detail: 'Once a day, below 20%',
    },
    deniedAttempts: {
      title: 'Denied attempts',
      detail: 'Such as a wrong password',
    },
    lockProblems: { title: 'Lock problems', detail: 'Jammed or offline' },
    unlocksByOthers: { title: 'Unlocks by others', detail: 'Each time a door opens' },
    scope: 'These apply to all your homes. Battery alerts go only to owners and admins.',
    delivery: {
      title: 'How alerts reach you',
      notification: 'As a notification, while Porchlight is open.',
      inbox: 'Under the bell on Home, even if you were away.',
      email: 'By e-mail too, when a battery is low.',
    },
  },
};
