import { combinationName } from '@prestart/domain';

import { statusLook } from '../../constants/statuses';
import { conditionLook } from '../../utils/readiness';
import { Panel } from '../common';
import RecordRow from '../RecordLists/RecordRow';

const FIT = statusLook('condition', 'fit');

const marksOf = (vehicle) =>
  [conditionLook(vehicle), vehicle.in_use && statusLook('condition', 'in_use')]
    .filter((look) => look && look !== FIT)
    .map((look) => ({ ...look, label: `${vehicle.registration}: ${look.label}` }));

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
        marks={marks.length > 0 ? marks : [FIT]}
        onPress={onPress}
      />
    </Panel>
  );
}
