import { ROUTE_COLUMNS } from '../alerts/routes.js';
import { nameAt } from '../records/names.js';

/** Of a fault's alerts and reminders, the first and the latest are shown. */
const SHOWN_AT_EACH_END = 250;

const STAMPS = [
  { step: 'delivered', detail: 'app', column: 'confirmed_at' },
  ...Object.entries(ROUTE_COLUMNS).flatMap(([detail, { delivered, failed }]) => [
    { step: 'delivery_failed', detail, column: failed },
    { step: 'delivered', detail, column: delivered },
  ]),
];

/**
 * What was done to tell admins of a fault and its repeats. `who` is the admin told.
 * @returns {Promise<{step: 'alerted'|'reminded'|'delivered'|'delivery_failed', at: string, who: string,
 *   detail: string|null}[]>}
 */
export async function alertSteps(db, rootId) {
  const ofFault = db.selectFrom('alerts').select('id').where('root_defect_id', '=', rootId);
  const shown = (direction) => ofFault.orderBy('created_at', direction).limit(SHOWN_AT_EACH_END);
  const alerts = await db
    .selectFrom('alerts')
    .innerJoin('members', 'members.id', 'alerts.member_id')
    .where((eb) => eb('alerts.id', 'in', shown('asc')).or('alerts.id', 'in', shown('desc')))
    .select(['kind', 'alerts.created_at', ...STAMPS.map(({ column }) => column)])
    .select(nameAt('members.display_name', 'alerts.created_at').as('who'))
    .orderBy('alerts.created_at')
    .orderBy('display_name')
    .execute();

  return alerts.flatMap((alert) => {
    const { who } = alert;
    const stamped = STAMPS.filter(({ column }) => alert[column]);
    return [
      { step: alert.kind === 'fault' ? 'alerted' : 'reminded', at: alert.created_at, who, detail: null },
      ...stamped.map(({ step, detail, column }) => ({ step, at: alert[column], who, detail })),
    ];
  });
}
