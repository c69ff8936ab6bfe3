export const getCalendars = () => [
  { calendar: 'gregory', timeZone: 'Australia/Sydney', uses24hourClock: true, firstWeekday: 2 },
];
