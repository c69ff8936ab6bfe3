import { useLayoutEffect } from 'react';

import { Button, Loaded, Page } from '../components/common';
import Answers from '../components/RecordDetail/Answers';
import FaultsPanel from '../components/RecordDetail/FaultsPanel';
import FlagNotices from '../components/RecordDetail/FlagNotices';
import PrestartPanel from '../components/RecordDetail/PrestartPanel';
import RecordHead from '../components/RecordDetail/RecordHead';
import ShiftPanel from '../components/RecordDetail/ShiftPanel';
import useSession from '../hooks/common/useSession';
import useRecordDetail from '../hooks/records/useRecordDetail';
import { prestartMarks, shiftMarks } from '../utils/recordMarks';

/** A pre-start with its shift. Whichever of the two was opened leads. */
export default function RecordDetail({ navigation, route: { params } }) {
  const { isAdmin } = useSession();
  const { query, prestartQuery, prestart, shift, faults, refresh, exportPdf, isExporting } = useRecordDetail(params);
  const ofShift = Boolean(params.shiftId);
  useLayoutEffect(() => navigation.setOptions({ title: ofShift ? 'Shift' : 'Pre-start' }), [navigation, ofShift]);

  return (
    <Page
      onRefresh={refresh}
      footer={prestart && <Button icon="share-outline" label="Export PDF" busy={isExporting} onPress={exportPdf} />}
    >
      <Loaded query={query}>
        {(record) => (
          <>
            <RecordHead
              record={record}
              at={ofShift ? record.start_at : record.submitted_at}
              caption={record.driver_name}
              icon={ofShift ? 'speedometer-outline' : 'clipboard-outline'}
              marks={(ofShift ? shiftMarks : prestartMarks)(record, isAdmin)}
            />
            <FlagNotices flags={[prestart, shift].flatMap((part) => part?.flags ?? [])} />
            {ofShift && <ShiftPanel shift={shift} />}
            <FaultsPanel faults={faults} />
            <Loaded query={prestartQuery}>
              {() => <PrestartPanel prestart={prestart} marks={ofShift && prestartMarks(prestart, isAdmin)} />}
            </Loaded>
            {!ofShift && shift && <ShiftPanel shift={shift} marks={shiftMarks(shift, isAdmin)} />}
            {prestart && <Answers prestart={prestart} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
