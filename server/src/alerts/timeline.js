const ROUTES = { app: 'confirmed_at', push: 'pushed_at', text: 'texted_at' };

/**
 * What was done to tell admins of a fault and its repeats. `who` is the admin told.
 * @returns {Promise<{step: 'alerted'|'reminded'|'delivered', at: string, who: string, detail: string|null}[]>}
 */
export async function alertTimeline(db, rootId) {
  const alerts = await db
    .selectFrom('alerts')
    .innerJoin('members', 'members.id', 'alerts.member_id')
    .where('root_defect_id', '=', rootId)
    .select(['kind', 'alerts.created_at', 'display_name', ...Object.values(ROUTES)])
    .orderBy('alerts.created_at')
    .orderBy('display_name')
    .execute();

  return alerts.flatMap((alert) => {
    const who = alert.display_name;
    const deliveries = Object.entries(ROUTES)
      .filter(([, column]) => alert[column])
      .map(([detail, column]) => ({ step: 'delivered', at: alert[column], who, detail }));
    const step = alert.kind === 'fault' ? 'alerted' : 'reminded';
    return [{ step, at: alert.created_at, who, detail: null }, ...deliveries];
  });
}
