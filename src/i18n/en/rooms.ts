export const rooms = {
  room: 'Room',
  noRoom: 'No room',
  newRoom: 'New room',
  nameLabel: 'Room name',
  addTitle: 'Add a room',
  addSuggestion: 'Add {{name}}',
  suggestions: {
    hallway: 'Hallway',
    livingRoom: 'Living room',
    kitchen: 'Kitchen',
    bedroom: 'Bedroom',
    office: 'Office',
    courtyard: 'Courtyard',
    bathroom: 'Bathroom',
    garage: 'Garage',
    garden: 'Garden',
  },
};
