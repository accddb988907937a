export const me = {
  homes: 'Homes',
  members: 'Members',
  rooms: 'Rooms',
  joinHome: 'Join a home',
  editName: 'Change your name',
};
