import { object, string } from 'yup';

import { choiceField, dateField, DEFECT_STATUSES, PRESTART_STATUSES, SHIFT_STATUSES } from '#domain';

import { idField } from './forms.js';

const blankAsNone = (value) => value || undefined;

const statusFilter = (name, statuses) => choiceField(name, statuses).transform(blankAsNone);

const listFilters = (statuses) =>
  object({
    status: statusFilter('status', statuses),
    driver_id: idField('driver_id'),
    vehicle_id: idField('vehicle_id'),
    from: dateField('from'),
    to: dateField('to'),
    cursor: string().transform(blankAsNone),
  });

export const LIST_FILTERS = {
  prestarts: listFilters(PRESTART_STATUSES),
  shifts: listFilters(SHIFT_STATUSES).shape({ shown_as: statusFilter('shown_as', SHIFT_STATUSES) }),
  defects: listFilters([...DEFECT_STATUSES, 'unresolved']).shape({ order: statusFilter('order', ['newest', 'worst']) }),
};
