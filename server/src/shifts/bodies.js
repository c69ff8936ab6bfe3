import { LIMITS, MOST_TRAILERS } from '#domain';

import { flag, listOf, objectOf, odometer, time, typed, uuid, writeId } from '../http/jsonSchemas.js';

const between = (minimum, maximum) => ({ type: 'number', minimum, maximum });

const driversEnd = { client_id: writeId, end_odometer: odometer, clock_set_back: flag };

const startOptions = {
  location_available: flag,
  started_offline: flag,
  end: objectOf({ end_at: time }, driversEnd),
  trailers: listOf(objectOf({ client_id: writeId, prestart_id: uuid }), MOST_TRAILERS),
};

/** The shift that a pre-start asks for. */
export const shiftRequest = objectOf({ client_id: uuid }, startOptions);

export const startBody = objectOf({ client_id: uuid, prestart_id: uuid }, { start_at: time, ...startOptions });

export const endBody = objectOf(
  {},
  { ...driversEnd, end_at: time, reason: typed('Why an admin ends it, with no odometer') },
);

export const correctionBody = objectOf(
  { client_id: writeId, reason: typed('Why the reading was wrong') },
  { start_odometer: odometer, end_odometer: odometer, corrected_at: time },
);

export const attachBody = objectOf(
  { client_id: writeId, prestart_id: uuid },
  { attached_at: time, started_offline: flag },
);

export const detachBody = objectOf({ client_id: writeId }, { detached_at: time });

const point = objectOf(
  { client_id: writeId, lat: between(-90, 90), lng: between(-180, 180), recorded_at: time },
  { accuracy_m: { type: 'number' } },
);

export const pointsBody = objectOf({ points: listOf(point, LIMITS.pointsPerBatch) });
