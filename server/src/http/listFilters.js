import { object, string } from 'yup';

import { choiceField, dateField } from '#domain';

import { idField } from './forms.js';

const blankAsNone = (value) => value || undefined;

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
