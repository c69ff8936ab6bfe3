import { object, string } from 'yup';

import { choiceField } from '#domain';

import { idField } from './forms.js';

const blankAsNone = (value) => value || undefined;
const isDate = (text) => /^[12]\d{3}-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text);

const dateField = (name) =>
  string()
    .transform(blankAsNone)
    .test('date', `${name} must be a date, like 2027-01-31.`, (text) => text === undefined || isDate(text));

export const statusFilter = (name, statuses) => choiceField(name, statuses).transform(blankAsNone);

export const listFilters = (statuses) =>
  object({
    status: statusFilter('status', statuses),
    driver_id: idField('driver_id'),
    vehicle_id: idField('vehicle_id'),
    from: dateField('from'),
    to: dateField('to'),
    cursor: string().transform(blankAsNone),
  });
