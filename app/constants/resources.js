/** What the app reads from. Every query key starts with one of these, and reloads name them. */
export const RESOURCE = Object.freeze({
  alerts: 'alerts',
  alertSettings: 'alertSettings',
  dashboard: 'dashboard',
  defects: 'defects',
  invites: 'invites',
  members: 'members',
  notificationPermission: 'notificationPermission',
  points: 'points',
  prestarts: 'prestarts',
  shifts: 'shifts',
  templates: 'templates',
  timezones: 'timezones',
  vehicles: 'vehicles',
});

/** The resources that a driver's work changes, beside the vehicles. */
export const RECORDS = [RESOURCE.dashboard, RESOURCE.prestarts, RESOURCE.shifts, RESOURCE.defects];
