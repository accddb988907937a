export const alerts = {
  title: 'Alerts',
  bellLabel: 'Alerts, {{count}} unread',
  cappedCount: '{{count}}+',
  unread: 'New',
  unreadCount: '{{count}} unread',
  allRead: 'You’re all caught up',
  markAllRead: 'Mark all as read',
  retention: 'Alerts are kept for 90 days.\nThe unlock log keeps every event.',
  empty: {
    title: 'All quiet',
    message: 'If a lock needs your attention, you’ll see it here.',
    action: 'Choose your alerts',
  },
  permission: {
    hint: 'Notifications are off, so you may miss a low battery.',
    memberHint: 'Notifications are off, so you may miss a problem with a lock.',
    actions: { requestable: 'Turn on', blocked: 'Open settings' },
    granted: 'Notifications are on for this phone.',
  },
  settings: {
    title: 'Notifications',
    open: 'Notification settings',
    section: 'Tell me about',
    lowBattery: {
      title: 'Low battery',
      detail: 'Below 20%, once a day, also by e-mail. For owners and admins.',
    },
    deniedAttempts: {
      title: 'Denied attempts',
      detail: 'Such as a wrong password. Several in a row are one alert.',
    },
    lockProblems: { title: 'Lock problems', detail: 'A lock is jammed, or offline for 5 minutes.' },
    unlocksByOthers: { title: 'Unlocks by others', detail: 'Each time someone else opens a door.' },
    reach:
      'These apply to all your homes. Notifications arrive while Porchlight is open; anything you miss waits under the bell on Home.',
  },
};
