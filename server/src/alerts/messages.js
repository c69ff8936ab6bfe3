import { alertChannel, isTimeSensitive } from '#domain';

/** Keeps a push under the platforms' 4,096 bytes in any script. */
const LONGEST_BODY = 480;

export function clipped(text, longest = LONGEST_BODY) {
  const characters = [...text];
  return characters.length > longest ? `${characters.slice(0, longest - 3).join('')}...` : text;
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
    interruption_level: isTimeSensitive(alert) ? 'time-sensitive' : 'active',
    data,
    alert_id: id,
    data_json: JSON.stringify(data),
  };
}
