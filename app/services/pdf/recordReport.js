import { isolated, report, tags, valueGrid } from './blocks';
import { markup } from './markup';

/**
 * A record's model as a page to print.
 * @param {Map<string, string>} photos data URIs by photo path
 */
export function recordReport(model, photos) {
  const { date, company_name, registration, vehicle_name, towing, driver_name, marks } = model.head;
  const header = markup`<header><div><p class="company">${isolated(company_name)}</p>
<h1>Pre-start check: ${isolated(registration)}</h1></div><div class="tags">${tags(marks)}</div></header>
${valueGrid([
  ['Driver', driver_name],
  ['Vehicle', [isolated(registration), Boolean(vehicle_name) && [', ', isolated(vehicle_name)]]],
  ['Date', date],
  ...(towing ? [['Towed', towing]] : []),
])}`;
  return report(header, model, photos);
}
