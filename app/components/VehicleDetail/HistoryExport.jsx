import { useState } from 'react';

import { useHistoryPdf } from '../../hooks/records/useExportPdf';
import { Button } from '../common';
import DateRangeSheet from '../RecordLists/DateRangeSheet';

export default function HistoryExport({ vehicle }) {
  const [choosing, setChoosing] = useState(false);
  const { exportHistory, isExporting } = useHistoryPdf(vehicle);
  return (
    <>
      <Button
        kind="outline"
        icon="share-outline"
        label="Export history"
        busy={isExporting}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <DateRangeSheet
          range={{}}
          submitLabel="Export PDF"
          onChoose={exportHistory}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
