export const homeSettings = {
  list: {
    title: 'Homes',
    current: 'Current',
    switchTo: 'Switch to this home',
    addTitle: 'Add a home',
    createHint: 'A holiday home or an office',
    joinHint: 'With an invite code',
  },
  title: 'Home Settings',
  role: { owner: 'You own this home', admin: 'You are an admin here', member: 'You are a member here' },
  name: 'Name',
  rename: 'Rename home',
  timeZonePlaceholder: 'City or country',
  timeZoneHint: 'The unlock log and new timers use this time zone. Existing timers keep their own.',
  timeZoneSaved: '{{name}} now uses {{city}} time',
  readOnly: 'Only the owner or an admin can change these.',
  delete: {
    action: 'Delete home',
    title: 'Delete {{name}}?',
    message:
      'Everyone loses access, and its devices are removed along with the unlock methods and timers added in Porchlight. This can’t be undone.',
    exportTitle: 'Export the log first',
    exportHint: 'You can’t read it afterwards',
    confirm: 'Delete',
    success: '{{name}} was deleted',
  },
};
