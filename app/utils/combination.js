/** Who has a vehicle and what it is coupled to, as short phrases. Only admins are told the driver's name. */
export const inUseLines = ({ in_use_by, towed_by, towing }) =>
  [
    in_use_by && `with ${in_use_by}`,
    towed_by && `behind ${towed_by.registration}`,
    towing.length > 0 && `towing ${towing.map((trailer) => trailer.registration).join(' and ')}`,
  ].filter(Boolean);

/** What is done with a vehicle, or with the one that a pre-start is about. */
export const driveOrTow = (vehicle) => (vehicle?.towed ? 'tow' : 'drive');
