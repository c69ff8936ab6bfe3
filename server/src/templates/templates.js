import { randomUUID } from 'node:crypto';

import { sectionsOf, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { refuseOverCap } from '../db/caps.js';
import { asCaller } from '../db/locks.js';
import { insertRows } from '../db/prepared.js';
import { inOwnCompany } from '../http/access.js';
import { createOnce } from '../http/idempotency.js';
import { storedItem } from './items.js';
import { findNewestVersion, itemsInUse } from './queries.js';
import { isOvertaken, revisionOf, withRevision } from './revisions.js';

/** A known fault follows its item's key, so an item sent without one takes the key that it had before. */
function withKeys(items, itemsBefore) {
  const taken = new Set();
  items.forEach(({ key }, index) => {
    if (taken.has(key)) throw problems.invalid({ [`items[${index}].key`]: 'Key is used by two items.' });
    if (key) taken.add(key);
  });
  return items.map((item) => {
    if (item.key) return item;
    const isSame = (old) => old.section === item.section && old.label === item.label && !taken.has(old.key);
    const key = itemsBefore.find(isSame)?.key ?? randomUUID();
    taken.add(key);
    return { ...item, key };
  });
}

const ofVersion = (query, { id, version }) => query.where('template_id', '=', id).where('version', '=', version);

/** The wording as it would be stored after the version `before`. */
function asStored({ name, vehicle_type = null, items }, before) {
  const ordered = sectionsOf(withKeys(items, before?.items ?? [])).flatMap((section) => section.items);
  return { name, vehicle_type, items: ordered };
}

async function writeDraft(tx, id, before, values) {
  const { name, vehicle_type, items } = asStored(values, before);
  const isDraft = before?.published === false;
  const version = (before?.version ?? 0) + (isDraft ? 0 : 1);
  if (isDraft) await ofVersion(tx.deleteFrom('template_versions'), before).execute();
  await tx.insertInto('template_versions').values({ template_id: id, version, name, vehicle_type }).execute();

  const rows = items.map((item, position) => ({
    id: randomUUID(),
    template_id: id,
    version,
    position,
    ...storedItem(item),
  }));
  await refuseOverCap('items on its checklists, counting drafts', itemsInUse(tx, tx.companyId), rows.length);
  await insertRows(tx, 'template_items', rows);
  return findNewestVersion(tx, id);
}

/** Runs a write to the company's checklists, and has open screens reload them. */
const changeTemplates = ({ db, alerts }, caller, work) =>
  asCaller(db, caller, (tx) => {
    tx.afterCommit(() => alerts.changed(caller.company.id));
    return work(tx);
  });

export function createTemplate(deps, caller, values) {
  const id = values.client_id ?? randomUUID();
  const company_id = caller.company.id;
  return createOnce({
    create: () =>
      changeTemplates(deps, caller, async (tx) => {
        await tx.insertInto('templates').values({ id, company_id, retired: false }).execute();
        const inUse = tx.selectFrom('templates').where('company_id', '=', company_id).where('retired', '=', false);
        await refuseOverCap('checklists', inUse);
        return withRevision(await writeDraft(tx, id, undefined, values));
      }),
    find: () => findNewestVersion(deps.db, id),
    isOwn: (stored) => stored.company_id === company_id,
    present: withRevision,
  });
}

/** Runs `work(tx, newest version)` on one of the company's templates that is still in use. */
const withTemplate = (deps, caller, id, work) =>
  changeTemplates(deps, caller, async (tx) => {
    const inUse = tx.selectFrom('templates').selectAll().where('id', '=', id).where('retired', '=', false);
    inOwnCompany(caller, await inUse.executeTakeFirst(), 'Checklist');
    return work(tx, await findNewestVersion(tx, id));
  });

export const saveDraft = (deps, caller, id, { base_revision, ...values }) =>
  withTemplate(deps, caller, id, async (tx, newest) => {
    if (!isOvertaken(base_revision, newest)) return writeDraft(tx, id, newest, values);
    // A save that is sent again after a lost answer finds its own words there.
    if (revisionOf(asStored(values, newest)) === revisionOf(newest)) return newest;
    throw problems.checklistChanged();
  });

/** Goes back to the published version, and answers with it. */
export const discardDraft = (deps, caller, id, { base_revision }) =>
  withTemplate(deps, caller, id, async (tx, newest) => {
    if (newest.published) return newest;
    if (isOvertaken(base_revision, newest)) throw problems.checklistChanged();
    if (newest.version === 1) throw problems.neverPublished();
    await ofVersion(tx.deleteFrom('template_versions'), newest).execute();
    return findNewestVersion(tx, id);
  });

export const publishTemplate = (deps, caller, id, { base_revision }) =>
  withTemplate(deps, caller, id, async (tx, newest) => {
    if (isOvertaken(base_revision, newest)) throw problems.checklistChanged();
    if (newest.published) return newest;
    if (!newest.items.some((item) => item.required)) {
      throw problems.invalid({ items: 'A checklist needs at least one required item before it can be published.' });
    }
    const published_at = toIso(deps.clock.now());
    await ofVersion(tx.updateTable('template_versions').set({ published_at }), newest).execute();
    return { ...newest, published: true, published_at };
  });

/** Drivers are no longer offered it. Its versions stay, for old records and for checks that are still on a phone. */
export const retireTemplate = (deps, caller, id) =>
  changeTemplates(deps, caller, async (tx) => {
    const retire = tx.updateTable('templates').set({ retired: true }).where('id', '=', id).returning('company_id');
    inOwnCompany(caller, await retire.executeTakeFirst(), 'Checklist');
  });
