import { useAlertRoutes, useTestAlert } from '../../hooks/alerts/useAlertReads';
import useSession from '../../hooks/common/useSession';
import { testOutcome } from '../../utils/alertWarnings';
import { Button, ListRow, Loaded, Notice, Panel, Pill } from '../common';
import AlertWarnings from './AlertWarnings';
import NotificationNotice from './NotificationNotice';

const ROUTES = [
  { key: 'stream', icon: 'pulse', title: 'In the app', on: 'At once, while the app is open' },
  { key: 'push', icon: 'phone-portrait-outline', title: 'Push', on: 'Rings a phone when the app is closed' },
  { key: 'text', icon: 'chatbubble-outline', title: 'Text message', on: 'For a fault that reaches no device in 10 s' },
];

function RouteState({ routes, name }) {
  if (routes[`${name}_failing`]) return <Pill label="Failing" tone="error" icon="alert-circle" />;
  return routes[name] ? <Pill label="On" tone="success" icon="checkmark" /> : <Pill label="Off" />;
}

function Routes() {
  const query = useAlertRoutes();
  const test = useTestAlert();
  return (
    <>
      <Panel rows icon="paper-plane-outline" title="How alerts reach you">
        {query.data ? (
          ROUTES.map(({ key, on, ...row }) => (
            <ListRow
              key={key}
              {...row}
              subtitle={query.data[key] ? on : 'Not set up on this server'}
              trailing={<RouteState routes={query.data} name={key} />}
            />
          ))
        ) : (
          <Loaded bare query={query} />
        )}
      </Panel>
      <AlertWarnings />
      {test.data && <Notice {...testOutcome(test.data.routes)} />}
      <Button
        small
        kind="tinted"
        icon="notifications-outline"
        label="Send a test alert"
        busy={test.isPending}
        onPress={test.mutate}
      />
    </>
  );
}

/** For Settings: whether this device can notify, and for an admin which routes are on, with a way to try them. */
export default function AlertDeliveryCard() {
  const { isAdmin } = useSession();
  return (
    <>
      <NotificationNotice />
      {isAdmin && <Routes />}
    </>
  );
}
