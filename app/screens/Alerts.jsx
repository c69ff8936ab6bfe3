import { groupDigits } from '@prestart/domain';

import AlertRow from '../components/Alerts/AlertRow';
import NotificationNotice from '../components/Alerts/NotificationNotice';
import { AppText, Button, NothingHere, Page, PagedList, Row } from '../components/common';
import useAlerts from '../hooks/alerts/useAlerts';
import useCompanyTime from '../hooks/common/useCompanyTime';
import useSession from '../hooks/common/useSession';
import { showFailure } from '../utils/toast';

const WHAT_ARRIVES = {
  admin: 'Faults, and shifts that start or end, show here the moment they reach the office.',
  driver: 'You hear here when the office acknowledges or fixes a fault that you reported.',
};

export default function Alerts() {
  const { query, unread, markRead } = useAlerts();
  const { isAdmin } = useSession();
  const { day } = useCompanyTime();
  return (
    <Page scroll={false}>
      <PagedList
        query={query}
        groupOf={(alert) => day(alert.occurred_at)}
        renderRow={(alert) => <AlertRow timeOnly alert={alert} />}
        header={
          <>
            <NotificationNotice />
            {unread > 0 && (
              <Row wrap spread>
                <AppText variant="heading">{`${groupDigits(unread)} unread`}</AppText>
                <Button
                  small
                  kind="tinted"
                  icon="checkmark-done"
                  label="Mark all as read"
                  busy={markRead.isPending}
                  onPress={() => markRead.mutate({ all: true }, { onError: showFailure })}
                />
              </Row>
            )}
          </>
        }
        empty={
          <NothingHere
            icon="notifications-outline"
            title="No alerts yet"
            message={WHAT_ARRIVES[isAdmin ? 'admin' : 'driver']}
          />
        }
      />
    </Page>
  );
}
