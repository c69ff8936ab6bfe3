import { WORDS } from '@prestart/domain';

import { Button, NothingHere, Page, PagedList } from '../components/common';
import PendingItem from '../components/Outbox/PendingItem';
import usePendingItems from '../hooks/outbox/usePendingItems';

const groupOf = ({ problem }) => (problem ? WORDS.needsAttention : 'Sends by itself when there is signal');

export default function Outbox() {
  const { rows, isSending, retry, discard } = usePendingItems();
  return (
    <Page
      scroll={false}
      footer={
        rows.length > 0 && <Button label="Send now" icon="cloud-upload" busy={isSending} onPress={() => retry()} />
      }
    >
      <PagedList
        items={rows}
        groupOf={groupOf}
        renderRow={(row) => <PendingItem row={row} onRetry={() => retry(row)} onDiscard={() => discard(row)} />}
        empty={
          <NothingHere icon="cloud-done" tone="success" title="All sent" message="Nothing is waiting on this phone." />
        }
      />
    </Page>
  );
}
