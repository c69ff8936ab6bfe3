import { WORDS } from '@prestart/domain';

import { faultLine, groundingFault } from '../../utils/vehicleFaults';
import { AppText, Notice } from '../common';
import CallAdminButton from './CallAdminButton';

/** Says that a vehicle is unfit, why, and what that means here (`advice`). Nothing for any other vehicle. */
export default function UnfitNotice({ vehicle, advice }) {
  const fault = groundingFault(vehicle);
  if (!fault) return null;
  return (
    <Notice tone="error" icon="hand-left" title={WORDS.vehicleUnfit} message={advice}>
      <AppText variant="strong" numberOfLines={4}>
        {faultLine(fault)}
      </AppText>
      <CallAdminButton />
    </Notice>
  );
}
