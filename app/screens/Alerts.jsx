import { groupDigits } from '@prestart/domain';
import { useState } from 'react';

import AlertRow from '../components/Alerts/AlertRow';
import NotificationNotice from '../components/Alerts/NotificationNotice';
import RunRow from '../components/Alerts/RunRow';
import { AppText, Button, FilterRow, NothingHere, Page, Row } from '../components/common';
import PagedList from '../components/common/PagedList';
import useAlerts from '../hooks/alerts/useAlerts';
import useCompanyTime from '../hooks/common/useCompanyTime';
import useSession from '../hooks/common/useSession';

const GROUPS = [
  { value: undefined, label: 'All', title: 'No alerts yet' },
  { value: 'faults', label: 'Faults', title: 'No fault alerts' },
  { value: 'shifts', label: 'Shifts', title: 'No shift alerts' },
];

const WHAT_ARRIVES = {
  admin: 'Faults, and shifts that start or end, show here the moment they reach the office.',
  driver: 'You hear here when the office acknowledges or fixes a fault that you reported.',
};

export default function Alerts() {
  const [group, setGroup] = useState();
  const { query, rows, toggleRun, unread, markAllRead, markingAll } = useAlerts(group);
  const { isAdmin } = useSession();
  const { day } = useCompanyTime();
  return (
    <Page
      scroll={false}
      header={isAdmin && <FilterRow label="Show" options={GROUPS} value={group} onChange={setGroup} />}
    >
      <PagedList
        key={group}
        query={query}
        items={rows}
        groupOf={(row) => day((row.run?.[0] ?? row).created_at)}
        renderRow={(row) =>
          row.run ? (
            <RunRow timeOnly run={row.run} isOpen={Boolean(row.isOpen)} onPress={() => toggleRun(row)} />
          ) : (
            <AlertRow timeOnly alert={row} />
          )
        }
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
                  label={group ? 'Mark these as read' : 'Mark all as read'}
                  busy={markingAll}
                  onPress={markAllRead}
                />
              </Row>
            )}
          </>
        }
        empty={
          <NothingHere
            icon="notifications-outline"
            title={GROUPS.find(({ value }) => value === group).title}
            message={WHAT_ARRIVES[isAdmin ? 'admin' : 'driver']}
          />
        }
      />
    </Page>
  );
}
