import { SEVERITIES } from '@prestart/domain';
import { useState } from 'react';

import { statusLook } from '../../constants/statuses';
import { useAlertRoutes } from '../../hooks/alerts/useAlertReads';
import useAlertToggles from '../../hooks/alerts/useAlertToggles';
import ScheduleRow from '../Alerts/ScheduleRow';
import { ChoiceSheet, ListRow, Panel, SwitchRow } from '../common';

const TEXTED = { minor: 'Every fault', major: 'Major and Critical faults', critical: 'Critical faults only' };

const TEXT_CHOICES = SEVERITIES.map((value) => ({ ...statusLook('severity', value), value, label: TEXTED[value] }));

export default function AlertToggles() {
  const setting = useAlertToggles();
  const [choosing, setChoosing] = useState(false);
  const [faults, shifts, texted] = ['notify_fault', 'notify_shift', 'text_min_severity'].map(setting);
  const hasTexts = useAlertRoutes().data?.text;
  return (
    <>
      <Panel rows>
        <SwitchRow icon="warning-outline" title="Fault alerts" subtitle="New faults and reminders" {...faults} />
        {faults.value && hasTexts && (
          <ListRow
            icon="chatbubble-outline"
            title="Text me about"
            subtitle={TEXTED[texted.value]}
            onPress={() => setChoosing(true)}
          />
        )}
        <SwitchRow icon="time-outline" title="Shift alerts" subtitle="Starts, ends and exceptions" {...shifts} />
        {shifts.value && (
          <SwitchRow
            icon="funnel-outline"
            title="Exceptions only"
            subtitle="Auto-closes, clashes and unfit vehicles, with no starts or ends"
            {...setting('shift_exceptions_only')}
          />
        )}
        <ScheduleRow />
      </Panel>
      <ChoiceSheet
        open={choosing}
        title="Text me about"
        subtitle="Every fault still alerts in the app."
        options={TEXT_CHOICES}
        value={texted.value}
        onChoose={texted.onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
