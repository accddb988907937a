export const members = {
  leave: {
    title: 'Leave {{home}}?',
    message: 'You lose access at once. To come back, you need a new invite.',
    confirm: 'Leave',
  },
} as const;
