import { selectRecords } from './queries.js';

export const selectPrestarts = (db) =>
  selectRecords(db, 'prestarts')
    .innerJoin('template_versions as template', (join) =>
      join.onRef('template.template_id', '=', 'prestarts.template_id').onRef('version', '=', 'template_version'),
    )
    .select(['template.name as template_name', 'vehicles.towed']);

export const findPrestart = (db, id) => selectPrestarts(db).where('prestarts.id', '=', id).executeTakeFirst();

/** Notes on a pre-start, as `{id, shift_refused}`, why it started no shift. */
export const noteRefusal = (tx, { id, shift_refused }) =>
  tx.updateTable('prestarts').set({ shift_refused }).where('id', '=', id).execute();
