import { DAY, LONGEST_DEFERRAL_DAYS, toIso } from '@prestart/domain';
import { useCallback } from 'react';

import DecisionSheet from './DecisionSheet';
import { useToday } from '../../hooks/common/useCompanyTime';
import { DateField, FilterRow, Notice, Stack } from '../common';

const REASON = { name: 'note', label: 'Reason', hint: 'Drivers see it on the item. It is raised again on the date.' };
const USUAL_WAITS = { '1 week': 7, '2 weeks': 14, '4 weeks': 28 };

export default function DeferSheet({ defect, sheet }) {
  const { values, errorOf, setFieldValue } = sheet.form;
  const today = useToday();
  const inDays = (days) => toIso(Date.parse(today) + days * DAY).slice(0, 10);
  const setDate = useCallback((date) => setFieldValue('until', date), [setFieldValue]);
  const waits = Object.entries(USUAL_WAITS).map(([label, days]) => ({ label, value: inDays(days) }));
  const isCritical = defect.severity === 'critical';
  return (
    <DecisionSheet
      defect={defect}
      sheet={sheet}
      title="Defer this fault"
      field={REASON}
      submitLabel="Defer fault"
      disabled={isCritical}
      extras={isCritical && <Notice tone="error" title="A Critical fault can't be deferred." />}
    >
      <Stack gap="sm">
        <DateField
          label="Until"
          placeholder="Choose a date"
          value={values.until}
          opensOn={inDays(1)}
          min={inDays(1)}
          max={inDays(LONGEST_DEFERRAL_DAYS)}
          error={errorOf('until')}
          onChange={setDate}
        />
        <FilterRow wrap label="Defer for" options={waits} value={values.until} onChange={setDate} />
      </Stack>
    </DecisionSheet>
  );
}
