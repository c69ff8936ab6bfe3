import { ITEM_DEFAULTS, ITEM_FIELDS, itemFields } from '#domain';

// These fields of an item have columns. Each of the others goes into `settings` if it differs from its default, so a
// new kind of item needs no migration.
const OWN_COLUMNS = ['key', 'section', 'label', 'hint', 'required', 'allow_na'];

export const ITEM_COLUMNS = ['position', ...OWN_COLUMNS, 'settings'];

/** An item as the columns of template_items that an admin sets. */
export function storedItem(item) {
  const fields = itemFields(item);
  const valuesOf = (names) => Object.fromEntries(names.map((name) => [name, fields[name]]));
  const set = ITEM_FIELDS.filter((name) => !OWN_COLUMNS.includes(name) && fields[name] !== ITEM_DEFAULTS[name]);
  return { ...valuesOf(OWN_COLUMNS), settings: set.length > 0 ? valuesOf(set) : null };
}

/** A row of ITEM_COLUMNS as the API gives it. */
export const presentItem = (row) => ({ position: row.position, ...itemFields({ ...row, ...row.settings }) });
