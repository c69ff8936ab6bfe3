import { isolated, report, tags, valueGrid } from './blocks';
import { markup } from './markup';

const checkValues = ({ date, registration, vehicle_name, towing, driver_name }) => [
  ['Driver', driver_name],
  ['Vehicle', [isolated(registration), Boolean(vehicle_name) && [', ', isolated(vehicle_name)]]],
  ['Date', date],
  ...(towing ? [['Towed', towing]] : []),
];

/**
 * A model as a page to print. Its head is a pre-start's, unless it has a `title` and `values` of its own.
 * @param {Map<string, string>} photos data URIs by photo path
 */
export function recordReport(model, photos) {
  const { company_name, registration, marks, title = 'Pre-start check', values = checkValues(model.head) } = model.head;
  const header = markup`<header><div><p class="company">${isolated(company_name)}</p>
<h1>${title}: ${isolated(registration)}</h1></div><div class="tags">${tags(marks)}</div></header>
${valueGrid(values)}`;
  return report(header, model, photos);
}
