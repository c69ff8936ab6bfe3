import { groupDigits } from '@prestart/domain';

import { useListExport } from '../../hooks/records/useRecords';
import { counted } from '../../utils/counted';
import { AppText, Button, Row } from '../common';

const NOUNS = { shifts: 'shift', prestarts: 'pre-start', defects: 'defect' };

const inWords = ({ count, more }, noun) => (more ? `${groupDigits(count)}+ ${noun}s` : counted(count, noun));

/** How many records match, and the button that exports them all. */
export default function ListExport({ list, filters }) {
  const { matches, exportCsv, isExporting } = useListExport(list, filters);
  return (
    <Row wrap spread>
      <AppText variant="label" color="soft">
        {matches && inWords(matches, NOUNS[list])}
      </AppText>
      <Button small kind="plain" icon="download-outline" label="Export CSV" busy={isExporting} onPress={exportCsv} />
    </Row>
  );
}
