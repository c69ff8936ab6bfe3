import { MOST_TRAILERS } from '@prestart/domain';

import ChecklistDock from '../components/Checklist/ChecklistDock';
import CheckOpening from '../components/Checklist/CheckOpening';
import ItemFaultSheet from '../components/Checklist/ItemFaultSheet';
import RunHeader from '../components/Checklist/RunHeader';
import SectionList from '../components/Checklist/SectionList';
import { LeftBehindNotice } from '../components/Checklist/TrailerActions';
import { Page } from '../components/common';
import useChecklistGuide from '../hooks/checklist/useChecklistGuide';
import useChecklistRun from '../hooks/checklist/useChecklistRun';

export default function ChecklistRun() {
  const run = useChecklistRun();
  const guide = useChecklistGuide();
  if (!run) return <Page />;

  const { units, sections, section, unit, vehicle, vehicles, startedAt } = run;
  const { name, items, opens } = sections[section];
  return (
    <Page
      scroll={false}
      wide={false}
      header={<RunHeader sections={sections} current={section} onChoose={guide.showSection} />}
      footer={<ChecklistDock run={run} guide={guide} />}
    >
      <SectionList
        key={`${unit.id} ${name} ${startedAt}`}
        items={items}
        faults={vehicle?.faults}
        repairs={unit.repairs}
        guide={guide}
      >
        <LeftBehindNotice hasRoom={units.filter((each) => each.vehicle.towed).length < MOST_TRAILERS} />
        {opens && <CheckOpening unit={unit} vehicle={vehicle} isArchived={vehicles && !vehicle} guide={guide} />}
      </SectionList>
      <ItemFaultSheet vehicles={vehicles} isCombination={units.length > 1} guide={guide} />
    </Page>
  );
}
