import { WORDS } from '@prestart/domain';

import { Button, NothingHere, Page } from '../components/common';
import PagedList from '../components/common/PagedList';
import OthersWork from '../components/Outbox/OthersWork';
import PendingItem from '../components/Outbox/PendingItem';
import useOutbox from '../hooks/outbox/useOutbox';
import { useOthersWork } from '../hooks/outbox/useUnsentWork';

const groupOf = ({ problem }) => (problem ? WORDS.needsAttention : 'Sends when the app is open with signal');

export default function Outbox() {
  const { rows, isSending, retry, discard } = useOutbox();
  const others = useOthersWork();
  const othersWait = others.count > 0;
  return (
    <Page
      scroll={false}
      footer={
        (rows.length > 0 || (othersWait && !others.needsSignIn)) && (
          <Button label="Send now" icon="cloud-upload" busy={isSending} onPress={() => retry()} />
        )
      }
    >
      <PagedList
        items={rows}
        header={othersWait && <OthersWork {...others} />}
        groupOf={groupOf}
        renderRow={(row) => <PendingItem row={row} onRetry={() => retry(row)} onDiscard={() => discard(row)} />}
        empty={
          !othersWait && (
            <NothingHere
              icon="cloud-done"
              tone="success"
              title="All sent"
              message="Nothing is waiting on this phone."
            />
          )
        }
      />
    </Page>
  );
}
