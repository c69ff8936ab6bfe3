import { useAlertRoutes } from '../../hooks/alerts/useAlerts';
import useSession from '../../hooks/common/useSession';
import { Button, ListRow, Loaded, Notice, Panel, Pill } from '../common';
import NotificationNotice from './NotificationNotice';

const ROUTES = [
  { key: 'stream', icon: 'pulse', title: 'In the app', on: 'At once, while the app is open' },
  { key: 'push', icon: 'phone-portrait-outline', title: 'Push', on: 'Rings a phone when the app is closed' },
  { key: 'text', icon: 'chatbubble-outline', title: 'Text message', on: 'For a fault that reaches no device in 10 s' },
];

function RouteWarnings({ routes }) {
  return (
    <>
      {!routes.push && !routes.text && (
        <Notice
          tone="warning"
          title="A closed app gets no alerts"
          message="They wait in your Alerts list. Ask whoever runs your server to set up push or text messages."
        />
      )}
      {routes.text_capped && (
        <Notice
          tone="error"
          title="Today’s text limit was reached"
          message="Some fault texts were not sent. The limit resets at midnight UTC."
        />
      )}
    </>
  );
}

function Routes() {
  const { query, test } = useAlertRoutes();
  return (
    <>
      <Panel rows icon="paper-plane-outline" title="How alerts reach you">
        {query.data ? (
          ROUTES.map(({ key, on, ...row }) => (
            <ListRow
              key={key}
              {...row}
              subtitle={query.data[key] ? on : 'Not set up on this server'}
              trailing={query.data[key] ? <Pill label="On" tone="success" icon="checkmark" /> : <Pill label="Off" />}
            />
          ))
        ) : (
          <Loaded bare query={query} />
        )}
      </Panel>
      {query.data && <RouteWarnings routes={query.data} />}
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

/** For Settings: whether this device can ring, and for an admin which routes are on, with a way to try them. */
export default function AlertDeliveryCard() {
  const { isAdmin } = useSession();
  return (
    <>
      <NotificationNotice />
      {isAdmin && <Routes />}
    </>
  );
}
