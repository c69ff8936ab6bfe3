import { spacedPhone } from '@prestart/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import useCompanyTime, { useToday } from '../../hooks/common/useCompanyTime';
import { useAllMembers, useAllVehicles } from '../../hooks/setup/useSetupReads';
import { FilterButton, ChoiceSheet, Row } from '../common';
import DateRangeSheet from './DateRangeSheet';

const shortDate = (date) => format(parseISO(date), 'd MMM yyyy');

function rangeLabel({ from, to }, today) {
  if (from === today && to === today) return 'Today';
  if (from && to) return from === to ? shortDate(from) : `${shortDate(from)} – ${shortDate(to)}`;
  if (from) return `From ${shortDate(from)}`;
  return to && `To ${shortDate(to)}`;
}

function FilterChip({ name, chosen, onPress }) {
  return (
    <FilterButton
      menu
      label={chosen ?? name}
      aria-label={chosen ? `${name}: ${chosen}` : name}
      selected={Boolean(chosen)}
      onPress={onPress}
    />
  );
}

/** The chosen option's label, with its subtitle if another option has the same label. */
function chosenLabel(options, value) {
  const chosen = options.find((option) => option.value === value);
  const isShared = options.some((option) => option !== chosen && option.label === chosen?.label);
  return isShared && chosen.subtitle ? `${chosen.label} · ${chosen.subtitle}` : chosen?.label;
}

function ChoiceFilter({ name, any, options, value = null, onChange }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FilterChip name={name} chosen={chosenLabel(options, value)} onPress={() => setOpen(true)} />
      <ChoiceSheet
        open={open}
        title={`Filter by ${name.toLowerCase()}`}
        options={[{ value: null, label: any }, ...options]}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** Driver, vehicle and dates. People who have left and archived vehicles are offered too, since their records stay. */
export default function RecordFilters({ filters, onChange }) {
  const [choosingDates, setChoosingDates] = useState(false);
  const today = useToday();
  const { dateTime } = useCompanyTime();
  const members = useAllMembers().data ?? [];
  const vehicles = useAllVehicles().data ?? [];
  return (
    <Row wrap>
      <ChoiceFilter
        name="Driver"
        any="All drivers"
        options={members.map(({ id, display_name, phone, deactivated_at }) => ({
          value: id,
          label: display_name,
          subtitle: [phone && spacedPhone(phone), deactivated_at && `Deactivated ${dateTime(deactivated_at)}`]
            .filter(Boolean)
            .join(' · '),
        }))}
        value={filters.driver_id}
        onChange={(driver_id) => onChange({ driver_id })}
      />
      <ChoiceFilter
        name="Vehicle"
        any="All vehicles"
        options={vehicles.map(({ id, registration, name, archived }) => ({
          value: id,
          label: registration,
          subtitle: [name, archived && 'Archived'].filter(Boolean).join(' · '),
        }))}
        value={filters.vehicle_id}
        onChange={(vehicle_id) => onChange({ vehicle_id })}
      />
      <FilterChip name="Dates" chosen={rangeLabel(filters, today)} onPress={() => setChoosingDates(true)} />
      {choosingDates && <DateRangeSheet range={filters} onChoose={onChange} onClose={() => setChoosingDates(false)} />}
    </Row>
  );
}
