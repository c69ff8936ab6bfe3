import { AppText, Button, GroupTitle, ListRow, Loaded, NothingHere, Page, Panel, Pill } from '../components/common';
import UncheckedNotice from '../components/Templates/UncheckedNotice';
import useTemplates, { useStarterChecklists } from '../hooks/setup/useTemplates';
import { counted } from '../utils/counted';

const about = ({ vehicle_type, items }) => `${vehicle_type ?? 'Any vehicle'} · ${counted(items.length, 'item')}`;

export default function Templates({ navigation }) {
  const { query, checklists, starters, unchecked } = useTemplates();
  const { adopt, adopting } = useStarterChecklists();
  const edit = (id) => navigation.navigate('TemplateEditor', { id });

  const content = () => (
    <>
      {unchecked.length > 0 && <UncheckedNotice vehicles={unchecked} onAdopt={adopt} busy={Boolean(adopting)} />}
      <Panel rows>
        {checklists.length === 0 && (
          <NothingHere
            icon="clipboard-outline"
            title="No checklists yet"
            message="Use a starter below, or write your own."
          />
        )}
        {checklists.map(({ id, liveVersion, replaced, ...checklist }) => (
          <ListRow
            key={id}
            icon="clipboard-outline"
            tone="accent"
            title={checklist.name}
            subtitle={about(checklist)}
            onPress={() => edit(id)}
          >
            {liveVersion && !replaced && (
              <Pill tone="success" icon="checkmark-circle" label={`Version ${liveVersion}`} />
            )}
            {replaced && <Pill label="Replaced by a newer one" />}
            {!checklist.published && <Pill tone="info" icon="create-outline" label="Draft" />}
          </ListRow>
        ))}
      </Panel>
      {starters.length > 0 && (
        <>
          <GroupTitle>Starter checklists</GroupTitle>
          <Panel rows>
            {starters.map((starter) => (
              <ListRow
                key={starter.name}
                title={starter.name}
                subtitle={about(starter)}
                trailing={
                  <Button
                    small
                    kind="tinted"
                    label="Use"
                    aria-label={`Use ${starter.name}`}
                    busy={adopting === starter}
                    disabled={Boolean(adopting) && adopting !== starter}
                    onPress={() => adopt(starter)}
                    style={{ minWidth: 64 }}
                  />
                }
              />
            ))}
          </Panel>
          <AppText center variant="small" color="muted">
            Use publishes a copy that you can edit. Check it against your vehicles and the rules where you work.
          </AppText>
        </>
      )}
    </>
  );

  return (
    <Page onRefresh={query.refetch} footer={<Button icon="add" label="New checklist" onPress={() => edit()} />}>
      <Loaded query={query}>{content}</Loaded>
    </Page>
  );
}
