import ChecklistDock from '../components/Checklist/ChecklistDock';
import ChecklistProgress from '../components/Checklist/ChecklistProgress';
import CheckOpening from '../components/Checklist/CheckOpening';
import ItemFaultSheet from '../components/Checklist/ItemFaultSheet';
import SectionList from '../components/Checklist/SectionList';
import SectionTabs from '../components/Checklist/SectionTabs';
import { Page } from '../components/common';
import useChecklistGuide from '../hooks/checklist/useChecklistGuide';
import useChecklistRun from '../hooks/checklist/useChecklistRun';

export default function ChecklistRun() {
  const { template, sections, section, startedAt, vehicle, repairs, isUnfit } = useChecklistRun();
  const guide = useChecklistGuide(sections);
  if (section === null) return <Page />;

  return (
    <Page
      scroll={false}
      header={
        <>
          <ChecklistProgress />
          <SectionTabs sections={sections} current={section} onChoose={guide.showSection} />
        </>
      }
      footer={
        <ChecklistDock template={template} sections={sections} section={section} isUnfit={isUnfit} guide={guide} />
      }
    >
      <SectionList
        key={`${section} ${startedAt}`}
        items={sections[section].items}
        faults={vehicle?.faults}
        repairs={repairs}
        guide={guide}
      >
        {section === 0 && <CheckOpening template={template} vehicle={vehicle} repairs={repairs} />}
      </SectionList>
      <ItemFaultSheet items={template.items} knownFaults={vehicle?.faults} guide={guide} />
    </Page>
  );
}
