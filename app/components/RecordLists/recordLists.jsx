import { DEFECT_STATUSES, PRESTART_STATUSES, SEVERITY_LABELS, SHIFT_STATUSES } from '@prestart/domain';

import DefectRow from './DefectRow';
import PrestartRow from './PrestartRow';
import ShiftRow from './ShiftRow';
import { statusOptions } from '../../constants/statuses';

const chips = (kind, statuses, ...groups) => [
  { value: null, label: 'All' },
  ...groups,
  ...statusOptions(kind, statuses),
];

/** What differs between an admin's three lists. */
export const RECORD_LISTS = {
  shifts: {
    label: 'Shifts',
    statuses: chips('shift', SHIFT_STATUSES),
    dateField: 'start_at',
    renderRow: (shift) => <ShiftRow timeOnly shift={shift} />,
    empty: {
      icon: 'speedometer-outline',
      title: 'No shifts yet',
      message: 'A shift starts when a driver submits a pre-start.',
    },
  },
  prestarts: {
    label: 'Pre-starts',
    // Drafts stay on their driver's phone.
    statuses: chips(
      'prestart',
      PRESTART_STATUSES.filter((status) => status !== 'draft'),
    ),
    dateField: 'submitted_at',
    renderRow: (prestart) => <PrestartRow timeOnly prestart={prestart} />,
    empty: {
      icon: 'clipboard-outline',
      title: 'No pre-starts yet',
      message: 'Every check that a driver submits is kept here.',
    },
  },
  defects: {
    label: 'Defects',
    statuses: chips('defect', DEFECT_STATUSES, { value: 'unresolved', label: 'Unresolved' }),
    dateField: 'created_at',
    renderRow: (defect) => <DefectRow timeOnly defect={defect} />,
    empty: {
      icon: 'construct-outline',
      title: 'No defects yet',
      message: 'Every fault that a driver reports is kept here.',
    },
  },
};

/** The workshop's list runs worst first and then oldest, so its headings are severities and its rows give ages. */
const UNRESOLVED_DEFECTS = {
  ...RECORD_LISTS.defects,
  groupOf: (defect) => SEVERITY_LABELS[defect.severity],
  renderRow: (defect) => <DefectRow withAge defect={defect} />,
};

export const listLayout = (list, status) => (status === 'unresolved' ? UNRESOLVED_DEFECTS : RECORD_LISTS[list]);
