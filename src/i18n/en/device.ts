export const device = {
  battery: 'Battery',
  batteryLevel: '{{level}}%',
  batteryLabel: 'Battery {{level}}%',
  lowBatteryLabel: 'Battery low, {{level}}%',
  unknown: 'Unknown',
  wifi: 'Wi-Fi',
  online: 'Online',
  offline: 'Offline',
  lastSeen: 'Last seen {{time}}',
  on: 'On',
  off: 'Off',
  since: 'Since {{time}}',
  turnOn: 'Turn on {{name}}',
  turnOff: 'Turn off {{name}}',
  settings: {
    title: 'Settings',
    name: 'Name',
    rename: { lock: 'Rename lock', switch: 'Rename switch' },
    type: { lock: 'Smart lock', switch: 'Light switch' },
    readOnly: 'Only the owner or an admin can change these.',
  },
  remove: {
    action: { lock: 'Remove lock', switch: 'Remove switch' },
    title: 'Remove {{name}}?',
    message: {
      lock: 'Fingerprints, passwords and cards added in Porchlight stop working, so have its key at hand. Any added at the lock itself keep working. Its history stays in your Unlock Log.',
      offlineLock: 'You can no longer open it from the app. Its history stays in your Unlock Log.',
      switch: 'Its timers are deleted. It still works at the wall, and you can add it again later.',
    },
    offlineWarning_one:
      '{{names}} is offline. Its fingerprints, passwords and cards keep working until you factory reset it.',
    offlineWarning_other:
      'These locks are offline: {{names}}. Their fingerprints, passwords and cards keep working until you factory reset them.',
    confirm: 'Remove',
    success: '{{name}} was removed',
  },
  missing: {
    title: 'This device is gone',
    message: 'It was removed, or you no longer have access to its home.',
    action: 'Go to Home',
  },
};
