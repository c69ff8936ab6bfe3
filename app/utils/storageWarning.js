const sizeOf = (bytes) => (bytes < 1e9 ? `${Math.round(bytes / 1e6)} MB` : `${Math.round(bytes / 1e9)} GB`);

const WAITING = 'Photos and routes wait on drivers’ phones. Checks and faults still arrive, up to a daily limit.';

const WORDS = {
  disk_low: () => ({
    title: 'The server is short of disk space',
    message: `${WAITING} Ask whoever runs the server to make room.`,
  }),
  quota_reached: (quota) => ({
    title: `Your company has used its ${quota} of storage`,
    message: `${WAITING} Ask whoever runs the server for more.`,
  }),
  quota_near: (quota) => ({
    title: `Your company has used most of its ${quota} of storage`,
    message: 'When it is full, photos and routes will wait on drivers’ phones. Ask whoever runs the server for more.',
  }),
};

/** The title and message for the dashboard's `storage_warning`. */
export const storageWarning = ({ reason, quota_bytes }) => WORDS[reason]?.(sizeOf(quota_bytes));
