export const lock = {
  lock: 'Lock',
  lockNamed: 'Lock {{name}}',
  unlock: 'Unlock',
  unlockNamed: 'Unlock {{name}}',
  noResponse: 'Lock did not respond',
  settings: 'Settings of {{name}}',
  openDial: 'Lock or unlock',
  mode: 'Mode',
  modes: { normal: 'Normal', deadbolt: 'Deadbolt', alwaysOpen: 'Always open' },
  synced: 'Synced {{time}}',
  offlineHint: 'Check its batteries, your Wi-Fi and the Porchlight hub.',
  statuses: {
    offline: 'Offline',
    deadbolt: 'Deadbolt on',
    jammed: 'Jammed',
    unknown: 'Unknown',
    unlocked: 'Unlocked',
    locked: 'Locked',
  },
  dial: {
    holdHint: 'Hold to unlock',
    holding: { label: 'Keep holding', detail: 'Let go to cancel' },
    locked: { label: 'Hold to unlock', title: 'Locked', detail: 'Since {{time}}' },
    unlocked: { label: 'Tap to lock', title: 'Unlocked', detail: 'Since {{time}}' },
    unlocking: { label: 'Unlocking…', title: 'Unlocking…', detail: 'Waiting for the lock' },
    locking: { label: 'Locking…', title: 'Locking…', detail: 'Waiting for the lock' },
    deadbolt: { label: 'Deadbolt on', title: 'Deadbolt on', detail: 'It can only be released from inside' },
    jammed: {
      label: 'Hold to unlock',
      title: 'The lock is jammed',
      detail: 'Check that the door is fully closed',
    },
    unknown: {
      label: 'Hold to unlock',
      title: 'Position unknown',
      detail: 'The lock can’t tell if it is locked',
    },
    offline: { label: 'Unavailable', title: 'This lock is offline' },
    connecting: { label: 'One moment', title: 'Connecting…', detail: 'Getting the latest from your lock' },
    appOffline: { label: 'Unavailable', title: 'No connection' },
    lastSeen: {
      locked: 'Last seen locked at {{time}}',
      unlocked: 'Last seen unlocked at {{time}}',
      unknown: 'Last seen at {{time}}',
    },
    unlockedBy: 'By {{name}}, {{time}}',
    unlockedByYou: 'By you, {{time}}',
  },
  confirmUnlock: { title: 'Unlock {{name}}?', message: 'The door opens right away.' },
  restrictions: {
    no_grant: 'You don’t have access to this lock. Ask the owner or an admin.',
    access_not_started: 'Your access starts {{time}}.',
    access_ended: 'Your access ended {{time}}. Ask the owner or an admin.',
  },
  offlineWarnings: {
    removal_one:
      '{{names}} is offline. Its fingerprints, passwords and cards keep working until you factory reset it.',
    removal_other:
      'These locks are offline: {{names}}. Their fingerprints, passwords and cards keep working until you factory reset them.',
    methodDeletion_one: '{{names}} is offline. What you delete here still opens it until it reconnects.',
    methodDeletion_other:
      'These locks are offline: {{names}}. What you delete here still opens them until they reconnect.',
    accessWindow_one:
      '{{names}} is offline. It follows these times once it reconnects. Until then, a fingerprint, password or card that opens it now still does.',
    accessWindow_other:
      'These locks are offline: {{names}}. They follow these times once they reconnect. Until then, a fingerprint, password or card that opens them now still does.',
  },
  latestActivity: 'Latest activity',
  noActivity: 'No unlocks yet. They’ll show up here.',
  empty: {
    title: 'No locks yet',
    message: 'Add one to open your door from here and see who came home.',
  },
};
