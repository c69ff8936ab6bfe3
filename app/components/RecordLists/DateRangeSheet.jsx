import { DAY } from '@prestart/domain';
import { useState } from 'react';

import { useToday } from '../../hooks/common/useCompanyTime';
import { Button, FilterButton, DateField, Row, Sheet } from '../common';

const SHORTCUTS = { Today: 1, '7 days': 7, '30 days': 30 };
const BACKWARDS = 'To must not be before From.';

const daysBefore = (date, days) => new Date(Date.parse(date) - days * DAY).toISOString().slice(0, 10);

/** Picks `{from, to}`, as company dates, either of which may be null. */
export default function DateRangeSheet({ range: initial, submitLabel = 'Show these dates', onChoose, onClose }) {
  const today = useToday();
  const [from, setFrom] = useState(initial.from ?? null);
  const [to, setTo] = useState(initial.to ?? null);
  const backwards = Boolean(from && to && to < from);

  function choose(range) {
    onClose();
    onChoose(range);
  }

  return (
    <Sheet title="Date range" onClose={onClose}>
      <Row wrap>
        <FilterButton label="Any date" onPress={() => choose({ from: null, to: null })} />
        {Object.entries(SHORTCUTS).map(([label, days]) => (
          <FilterButton
            key={label}
            label={label}
            onPress={() => choose({ from: daysBefore(today, days - 1), to: today })}
          />
        ))}
      </Row>
      <DateField label="From" value={from} max={to ?? today} onChange={setFrom} />
      <DateField
        label="To"
        value={to}
        min={from}
        max={today}
        onChange={setTo}
        error={backwards ? BACKWARDS : undefined}
      />
      <Button label={submitLabel} disabled={backwards} onPress={() => choose({ from, to })} />
    </Sheet>
  );
}
