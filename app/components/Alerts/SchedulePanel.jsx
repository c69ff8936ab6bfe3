import { useState } from 'react';

import useSession from '../../hooks/common/useSession';
import { scheduleInWords, WEEKDAYS } from '../../utils/checkSchedule';
import { AppText, ChoiceSheet, FilterButton, Panel, Row } from '../common';

const HALF_HOURS = Array.from({ length: 48 }, (_, half) => {
  const time = `${String(Math.floor(half / 2)).padStart(2, '0')}:${half % 2 ? '30' : '00'}`;
  return { value: time, label: time };
});
/** From 04:00, so that the likely times come first. */
const TIMES = [...HALF_HOURS.slice(8), ...HALF_HOURS.slice(0, 8)];

/** The weekdays and the time of the alert that lists missing checks. */
export default function SchedulePanel({ schedule, onToggleDay, onTime }) {
  const { company } = useSession();
  const [choosing, setChoosing] = useState(false);
  return (
    <Panel icon="alarm-outline" tone="accent" title="Who hasn’t checked" subtitle={scheduleInWords(schedule)}>
      <AppText variant="small" color="soft">
        On the days that you choose, admins get one alert that lists the vehicles still without a pre-start.
      </AppText>
      <Row wrap role="group" aria-label="Days">
        {WEEKDAYS.map(({ day, name, short }) => {
          const isOn = schedule.weekdays.includes(day);
          return (
            <FilterButton
              key={day}
              role="checkbox"
              label={short}
              aria-label={name}
              aria-checked={isOn}
              selected={isOn}
              onPress={() => onToggleDay(day)}
            />
          );
        })}
      </Row>
      <Row wrap>
        <FilterButton menu icon="time-outline" label={`Due by ${schedule.time}`} onPress={() => setChoosing(true)} />
      </Row>
      <ChoiceSheet
        open={choosing}
        title="Checks are due by"
        subtitle={company.timezone}
        options={TIMES}
        value={schedule.time}
        onChoose={onTime}
        onClose={() => setChoosing(false)}
      />
    </Panel>
  );
}
