import { groupDigits, itemFields, itemIdentity, LIMITS, sectionsOf, typeKey } from '@prestart/domain';

/**
 * A checklist while it is edited: sections that hold items, each with an `id` that lasts as long as the editor.
 * Every change keeps the items that it doesn't touch, so their rows needn't draw again.
 * @typedef {{id: string, name: string, items: object[]}[]} Outline
 */

export const outlineOf = (items) =>
  sectionsOf(items).map((section) => ({ ...section, id: `section of ${section.items[0].id}` }));

/** The items to send. Each keeps its key, which ties a known fault to it across versions. */
export const itemsOf = (outline) =>
  outline.flatMap(({ name, items }) => items.map((item) => itemFields({ ...item, section: name })));

const indexOf = (list, id) => list.findIndex((entry) => entry.id === id);
const without = (list, id) => list.filter((entry) => entry.id !== id);

const put = (list, entry) =>
  indexOf(list, entry.id) < 0 ? [...list, entry] : list.map((old) => (old.id === entry.id ? entry : old));

function swapped(list, from, to) {
  const next = [...list];
  [next[from], next[to]] = [list[to], list[from]];
  return next;
}

/** Adds a section at the end, or renames it. */
export const putSection = (outline, { id, name }) =>
  put(outline, { id, name, items: outline[indexOf(outline, id)]?.items ?? [] });

export const removeSection = without;

export function moveSection(outline, id, step) {
  const from = indexOf(outline, id);
  return outline[from + step] ? swapped(outline, from, from + step) : outline;
}

/** Replaces an item where it stands, or puts it at the end of the section that it is new to. */
export const putItem = (outline, sectionId, item) =>
  outline.map((section) => ({
    ...section,
    items: section.id === sectionId ? put(section.items, item) : without(section.items, item.id),
  }));

export const removeItem = (outline, id) =>
  outline.map((section) => ({ ...section, items: without(section.items, id) }));

/** Moves an item one place up (-1) or down (1), crossing into the next section at the edge of its own. */
export function moveItem(outline, id, step) {
  const at = outline.findIndex((section) => indexOf(section.items, id) >= 0);
  const { items } = outline[at];
  const from = indexOf(items, id);
  if (items[from + step]) return put(outline, { ...outline[at], items: swapped(items, from, from + step) });

  const next = outline[at + step];
  if (!next) return outline;
  const joined = step < 0 ? [...next.items, items[from]] : [items[from], ...next.items];
  return put(removeItem(outline, id), { ...next, items: joined });
}

/** An import's preview, with the items that the outline already has marked, and a problem if the rest won't fit. */
export function comparedWithOutline(outline, preview) {
  const items = itemsOf(outline);
  const known = new Set(items.map(itemIdentity));
  const rows = preview.rows.map((row) => ({ ...row, existing: known.has(itemIdentity(row)) }));
  const over = rows.filter((row) => !row.existing)[Math.max(LIMITS.templateItems - items.length, 0)];
  const message = `A checklist holds at most ${groupDigits(LIMITS.templateItems)} items. There is no room from this line on.`;
  return { ...preview, rows, problems: over ? [...preview.problems, { line: over.line, message }] : preview.problems };
}

/** Puts each item at the end of the section that it names. A new checklist's one empty section gives way. */
export function withItems(outline, items) {
  const isNew = outline.length === 1 && outline[0].items.length === 0;
  return items.reduce(
    (next, item) => {
      const section = next.find(({ name }) => typeKey(name) === typeKey(item.section));
      if (section) return putItem(next, section.id, item);
      return [...next, ...outlineOf([item])];
    },
    isNew ? [] : outline,
  );
}
