import { sql } from 'kysely';

import { ITEM_COLUMNS, presentItem } from './items.js';

const CACHED_ITEMS = 20_000;

const selectVersions = (db) =>
  db
    .selectFrom('template_versions')
    .innerJoin('templates', 'templates.id', 'template_versions.template_id')
    .select(['id', 'company_id', 'name', 'vehicle_type', 'version', 'published_at']);

const itemsOf = (db, { id, version }) =>
  db
    .selectFrom('template_items')
    .select(['id as item_id', ...ITEM_COLUMNS])
    .where('template_id', '=', id)
    .where('version', '=', version)
    .orderBy('position')
    .execute();

const itemOf = (row) => ({ id: row.item_id, ...presentItem(row) });
const present = (version, items) => ({ ...version, published: version.published_at !== null, items });
const withItems = async (db, version) => version && present(version, (await itemsOf(db, version)).map(itemOf));

/** A template's draft if it has one, else its latest published version. */
export async function findNewestVersion(db, id) {
  const query = selectVersions(db).where('id', '=', id).orderBy('version', 'desc').limit(1);
  return withItems(db, await query.executeTakeFirst());
}

/** The latest published version of each template in use, and its draft: all that no later published one replaced. */
const currentVersions = (db, companyId) =>
  selectVersions(db)
    .where('company_id', '=', companyId)
    .where('retired', '=', false)
    .where(
      sql`not exists (select 1 from template_versions as later where later.template_id = templates.id
        and later.version > template_versions.version and later.published_at is not null)`,
    );

/** For counting: all the items that `listTemplates` would give. */
export const itemsInUse = (db, companyId) =>
  db
    .selectFrom(currentVersions(db, companyId).as('current'))
    .innerJoin('template_items as items', (join) =>
      join.onRef('items.template_id', '=', 'current.id').onRef('items.version', '=', 'current.version'),
    );

const currentItems = (db, companyId) =>
  db
    .selectFrom(currentVersions(db, companyId).as('current'))
    .leftJoin('template_items as items', (join) =>
      join.onRef('items.template_id', '=', 'current.id').onRef('items.version', '=', 'current.version'),
    )
    .selectAll('current')
    .select(['items.id as item_id', ...ITEM_COLUMNS])
    .orderBy('published_at', (order) => order.desc().nullsFirst())
    .orderBy('position')
    .execute();

/** One query, so that a version being published meanwhile is seen whole or not at all. */
export async function listTemplates(db, companyId) {
  const templates = new Map();
  for (const row of await currentItems(db, companyId)) {
    const { id, company_id, name, vehicle_type, version, published_at } = row;
    const key = `${id} ${version}`;
    if (!templates.has(key))
      templates.set(key, present({ id, company_id, name, vehicle_type, version, published_at }, []));
    if (row.item_id) templates.get(key).items.push(itemOf(row));
  }
  return [...templates.values()];
}

/**
 * Gives a function that finds a published version, replaced or retired as it may be. They never change, so each
 * process keeps those that it has read.
 */
export function publishedVersions(db) {
  const cache = new Map();
  let cachedItems = 0;
  return async (companyId, id, version) => {
    const key = `${companyId} ${id} ${version}`;
    if (cache.has(key)) return cache.get(key);
    const row = await selectVersions(db)
      .where('id', '=', id)
      .where('version', '=', version)
      .where('company_id', '=', companyId)
      .where('published_at', 'is not', null)
      .executeTakeFirst();
    if (!row) return undefined;
    const template = await withItems(db, row);
    if (cachedItems > CACHED_ITEMS) {
      cache.clear();
      cachedItems = 0;
    }
    cache.set(key, template);
    cachedItems += template.items.length;
    return template;
  };
}
