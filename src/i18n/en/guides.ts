export const guides = {
  dismiss: 'Hide this tip',
  firstDevice: 'Tap + to add your first lock or switch.',
  nextDevice: 'Tap + to add another lock or switch.',
  assignRoom: 'Tap Choose rooms to sort your devices.',
  arrangeRooms: 'Tap a device to move it to another room.',
};
