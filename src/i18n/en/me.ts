export const me = {
  editName: 'Change your name',
};
