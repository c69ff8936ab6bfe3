import { combinationName } from '@prestart/domain';

import { statusLook } from '../../constants/statuses';
import { Panel } from '../common';
import RecordRow from '../RecordLists/RecordRow';

function marksOf({ registration, condition, in_use }) {
  const looks = [condition !== 'fit' && condition, in_use && 'in_use'].filter(Boolean);
  return looks
    .map((value) => statusLook('condition', value))
    .map((look) => ({ ...look, label: `${registration}: ${look.label}` }));
}

/** The vehicle and trailers of the driver's last shift, in one tap, with whatever has changed about any of them. */
export default function LastCombination({ vehicle, trailers, onPress }) {
  const units = [vehicle, ...trailers];
  const marks = units.flatMap(marksOf);
  return (
    <Panel rows>
      <RecordRow
        noun="Last combination"
        icon="repeat"
        tone="accent"
        title={combinationName(units)}
        details={['Same as your last shift']}
        marks={marks.length > 0 ? marks : [statusLook('condition', 'fit')]}
        onPress={onPress}
      />
    </Panel>
  );
}
