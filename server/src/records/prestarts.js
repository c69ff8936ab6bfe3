import { prepared } from '../db/prepared.js';
import { selectRecords } from './queries.js';

export const selectPrestarts = (db) =>
  selectRecords(db, 'prestarts')
    .innerJoin('template_versions as template', (join) =>
      join.onRef('template.template_id', '=', 'prestarts.template_id').onRef('version', '=', 'template_version'),
    )
    .select(['template.name as template_name', 'vehicles.towed']);

const prestartById = prepared((db, p) => selectPrestarts(db).where('prestarts.id', '=', p.id));

export const findPrestart = async (db, id) => (await prestartById(db, { id }))[0];

/** Notes on a pre-start, as `{id, shift_refused}`, why it started no shift. */
export const noteRefusal = (tx, { id, shift_refused }) =>
  tx.updateTable('prestarts').set({ shift_refused }).where('id', '=', id).execute();
