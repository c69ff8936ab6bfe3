import pLimit from 'p-limit';

import { conditionOf, emptyModel, takeEvent } from './model';

const ms = (time) => Date.parse(time);

const reportOf = ({ client_id, created_at, ...fault }, vehicle_id) => ({
  ...fault,
  type: 'report',
  id: client_id,
  vehicle_id,
  at: ms(created_at),
});

const endOf = (shift_id, end) => ({
  type: 'end',
  shift_id,
  id: end.client_id,
  at: ms(end.end_at),
  odometer: end.end_odometer,
});

/** Which of the trailers that it asked for joined is the server's to say. */
function startEvents({ client_id: id, started_offline, end }, prestart_id, time, { facts }) {
  const start = { at: ms(time), byPhone: Boolean(started_offline) };
  const attaches = facts.filter(({ kind }) => kind === 'attach');
  return [
    { ...start, type: 'start', id, prestart_id },
    ...attaches.map((fact) => ({ ...start, type: 'attach', shift_id: id, id: fact.id, vehicle_id: fact.vehicle_id })),
    ...(end ? [endOf(id, end)] : []),
  ];
}

/** By route, the events in a phone's write that the server took. They come from what was sent, not what was answered. */
const EVENTS = {
  '/prestarts': ({ body, answer, isNew, now }) => {
    const { client_id: id, vehicle_id, submitted_at, answers, shift } = body;
    if (!isNew) return [];
    const { driver_id } = answer.prestart;
    return [
      { ...body, type: 'prestart', id, driver_id, at: ms(submitted_at), arrived: now },
      ...answers.flatMap(({ faults = [] }) => faults).map((fault) => reportOf(fault, vehicle_id)),
      ...(answer.shift ? startEvents(shift, id, submitted_at, answer.shift) : []),
    ];
  },
  '/defects': ({ body }) => [reportOf(body, body.vehicle_id)],
  '/shifts': ({ body, answer, isNew }) => (isNew ? startEvents(body, body.prestart_id, body.start_at, answer) : []),
  '/shifts/:id/end': ({ body, ids }) => [endOf(ids[0], body)],
  '/shifts/:id/corrections': ({ body, ids: [shift_id] }) => [
    { type: 'correction', shift_id, id: body.client_id, at: ms(body.corrected_at), odometer: body.start_odometer },
  ],
  '/shifts/:id/trailers': ({ body, ids: [shift_id], model }) => {
    const { vehicle_id } = model.prestarts.get(body.prestart_id);
    const byPhone = Boolean(body.started_offline);
    return [{ type: 'attach', shift_id, id: body.client_id, vehicle_id, at: ms(body.attached_at), byPhone }];
  },
  '/shifts/:id/trailers/:id/detach': ({ body, ids: [shift_id, vehicle_id] }) => [
    { type: 'detach', shift_id, id: body.client_id, vehicle_id, at: ms(body.detached_at) },
  ],
  '/shifts/:id/points': ({ body, ids: [shift_id] }) => [
    {
      type: 'points',
      shift_id,
      points: body.points.map((point) => ({ id: point.client_id, at: ms(point.recorded_at) })),
    },
  ],
};

const UUIDS = /[\da-f]{8}-[\da-f-]{27}/g;

/**
 * Every write that the server has taken, in order, and the model that follows from them. Writes reach the server one at
 * a time, so that their order is known. `findings` holds what went wrong along the way.
 */
export function recordHistory(rig) {
  let events = [];

  const history = {
    model: emptyModel(),
    findings: [],
    /** Ids of the points that have ever arrived, whether or not a restore then lost them. */
    pointsArrived: new Set(),
    length: () => events.length,

    /** Runs a job once no write is on its way, and holds later ones back until it is done. */
    inTurn: pLimit(1),

    add(event) {
      takeEvent(history.model, event, events.length);
      events.push(event);
    },

    /** Forgets what a restore has undone. */
    goBackTo(length) {
      const kept = events.slice(0, length);
      [events, history.model] = [[], emptyModel()];
      kept.forEach(history.add);
    },
  };

  /** The server let a vehicle set off, so it must have been fit to. */
  function checkAllowed({ type, id, byPhone, vehicle_id, prestart_id, shift_id }) {
    const { model } = history;
    const isNew = type === 'start' || (type === 'attach' && !model.shifts.get(shift_id).facts.has(id));
    if (!isNew || byPhone) return;
    if (conditionOf(model, vehicle_id ?? model.prestarts.get(prestart_id).vehicle_id) === 'unfit') {
      history.findings.push(`${type} ${id} was allowed on an unfit vehicle`);
    }
  }

  rig.wire.deliver = (config, send) => {
    const eventsIn = config.method === 'post' && EVENTS[config.url.replace(UUIDS, ':id')];
    if (!eventsIn) return send();
    return history.inTurn(async () => {
      const response = await send();
      const [body, answer, isNew] = [JSON.parse(config.data), JSON.parse(response.data), response.status === 201];
      const write = { body, answer, isNew, ids: config.url.match(UUIDS), model: history.model, now: rig.now() };
      for (const event of eventsIn(write)) {
        checkAllowed(event);
        history.add(event);
        event.points?.forEach(({ id }) => history.pointsArrived.add(id));
      }
      return response;
    });
  };
  return history;
}
