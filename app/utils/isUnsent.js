/** Whether the phone still has to send a record. One with no `sync` came from the server. */
export const isUnsent = ({ sync = 'sent' }) => sync !== 'sent';
