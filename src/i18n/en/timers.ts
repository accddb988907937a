export const timers = {
  picker: {
    hour: {
      label: 'Hour',
      later: 'Later hour',
      earlier: 'Earlier hour',
      outOfRange: 'A day has no hour {{digits}}',
    },
    minute: {
      label: 'Minute',
      later: 'Later minute',
      earlier: 'Earlier minute',
      outOfRange: 'An hour has no minute {{digits}}',
    },
    period: 'AM or PM',
    am: 'AM',
    pm: 'PM',
  },
};
