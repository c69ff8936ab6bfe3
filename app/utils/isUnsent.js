/** Whether the phone still has to send a record. One with no `sync` came from the server. */
export const isUnsent = ({ sync = 'sent' }) => sync !== 'sent';

/** Whether one of the phone's own defects is a Critical that the office has not heard of, even from a repeat. */
export const isUnsentCritical = ({ severity, sent_at, relayed }) => severity === 'critical' && !sent_at && !relayed;
