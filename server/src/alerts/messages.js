import { alertChannel, HOUR, isDelayed, MINUTE } from '#domain';

/** Keeps a text to a few segments, and a push under the platforms' 4,096 bytes in any script. */
const LONGEST_BODY = 480;

function clipped(text) {
  const characters = [...text];
  return characters.length > LONGEST_BODY ? `${characters.slice(0, LONGEST_BODY - 3).join('')}...` : text;
}

function ageLine(occurredAt, now) {
  if (!isDelayed(occurredAt, now)) return [];
  const age = now - Date.parse(occurredAt);
  const minutes = `${Math.floor((age % HOUR) / MINUTE)} min`;
  return [`Reported ${age < HOUR ? minutes : `${Math.floor(age / HOUR)} h ${minutes}`} ago`];
}

/** One text for several alerts, given worst first: as many as fit, then a count of the rest. */
export function textFor([worst, ...others], now) {
  const lines = [worst.title, clipped(worst.body)];
  let title = worst.title;
  let left = others.length;
  for (const alert of others) {
    const next = alert.title === title ? [alert.body] : [alert.title, alert.body];
    if ([...lines, ...next].join('\n').length > LONGEST_BODY) break;
    lines.push(...next);
    title = alert.title;
    left -= 1;
  }
  if (left > 0) lines.push(`And ${left} more in the app`);
  return [...lines, ...ageLine(worst.occurred_at, now)].join('\n');
}

/** The values that a push relay's request may use. */
export function pushFor(alert, device) {
  const { id, member_id, kind, defect_id, shift_id } = alert;
  const data = { alert_id: id, member_id, kind, defect_id, shift_id };
  return {
    token: device.push_token,
    platform: device.push_platform,
    title: alert.title,
    body: clipped(alert.body),
    channel: alertChannel(alert),
    data,
    alert_id: id,
    data_json: JSON.stringify(data),
  };
}
