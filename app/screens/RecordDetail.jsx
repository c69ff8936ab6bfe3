import { useLayoutEffect } from 'react';

import { Button, Loaded, Page } from '../components/common';
import RecordBlocks from '../components/RecordDetail/RecordBlocks';
import RecordHead from '../components/RecordDetail/RecordHead';
import ShiftExtras from '../components/RecordDetail/ShiftExtras';
import useRecordDetail from '../hooks/records/useRecordDetail';

/** A pre-start with its shift. Whichever of the two was opened leads. */
export default function RecordDetail({ navigation, route: { params = {} } }) {
  const { query, prestartQuery, shift, ownReports, isAdmin, refresh, pdf } = useRecordDetail(params);
  const ofShift = Boolean(params.shiftId);
  useLayoutEffect(() => navigation.setOptions({ title: ofShift ? 'Shift' : 'Pre-start' }), [navigation, ofShift]);

  return (
    <Page onRefresh={refresh} footer={pdf && <Button icon="share-outline" label="Export PDF" {...pdf} />}>
      <Loaded query={query}>
        {(model) => (
          <>
            <RecordHead
              record={model.head}
              at={model.head.at}
              caption={[model.head.driver_name, model.head.towing && `with ${model.head.towing}`]
                .filter(Boolean)
                .join(' · ')}
              icon={ofShift ? 'speedometer-outline' : 'clipboard-outline'}
              marks={model.head.marks}
            />
            <RecordBlocks
              model={model}
              extras={shift ? { [shift.id]: <ShiftExtras shift={shift} /> } : {}}
              ownReports={ownReports}
              isAdmin={isAdmin}
            />
            <Loaded query={prestartQuery}>{() => null}</Loaded>
          </>
        )}
      </Loaded>
    </Page>
  );
}
