import ScheduleRow from '../components/Alerts/ScheduleRow';
import { ListRow, Page, Panel, Pill } from '../components/common';
import { useSetupState } from '../hooks/setup/useSetupReads';
import { counted } from '../utils/counted';

export default function Manage({ navigation }) {
  const setup = useSetupState();
  const opens = (screen) => ({ tone: 'accent', onPress: () => navigation.navigate(screen) });
  return (
    <Page title="Manage">
      <Panel rows>
        <ListRow
          {...opens('Vehicles')}
          icon="truck"
          title="Vehicles"
          subtitle={setup ? `${setup.vehicles.length} active` : 'Add, edit and archive'}
        />
        <ListRow
          {...opens('Templates')}
          icon="clipboard-outline"
          title="Checklists"
          subtitle={setup ? `${setup.published.length} published` : 'Write and publish'}
        >
          {setup?.unchecked.length > 0 && (
            <Pill tone="warning" icon="warning" label={`${counted(setup.unchecked.length, 'vehicle')} without one`} />
          )}
        </ListRow>
        <ScheduleRow tone="accent" />
        <ListRow
          {...opens('People')}
          icon="people-outline"
          title="People"
          subtitle={
            setup ? `${setup.members.length} active, ${setup.invites.length} invited` : 'Invite and change roles'
          }
        />
      </Panel>
      <Panel rows>
        <ListRow
          {...opens('ServerAddress')}
          tone={undefined}
          icon="qr-code-outline"
          title="Connect a phone"
          subtitle="Show the QR code for your server"
        />
      </Panel>
    </Page>
  );
}
