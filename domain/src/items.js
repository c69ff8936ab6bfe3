import { array, object } from 'yup';

import { SEVERITIES, severityRank, worstSeverity } from './faults.js';
import { choiceField, decimalField, flagField, optionalLine, requiredLine } from './fields.js';
import { LIMITS } from './limits.js';

// What a checklist item is. The editor, the API, the database and a checklist's revision all take its fields from here.

/** A reading with its item's unit, such as "1.5 mm". */
export const readingWords = ({ unit }, reading) => [reading, unit].filter((part) => part != null).join(' ');

/** A number item's pass range, such as "650 to 850 kPa", or null if any reading passes. */
export function rangeWords(item) {
  const { min, max } = item;
  if (min == null) return max == null ? null : `${readingWords(item, max)} or less`;
  if (max == null) return `${readingWords(item, min)} or more`;
  return min === max ? readingWords(item, min) : `${min} to ${readingWords(item, max)}`;
}

/** `pass` or `fail`. Both ends of the range pass. */
export const judgeReading = ({ min, max }, reading) =>
  reading < (min ?? -Infinity) || reading > (max ?? Infinity) ? 'fail' : 'pass';

/** The description that a fault starts with when a reading fails. */
export const failedReadingWords = (item, reading) =>
  `Reads ${readingWords(item, reading)}, and must be ${rangeWords(item)}.`;

/** A description that began as failedReadingWords, with a new reading in place of the old. Any other is unchanged. */
export const restatedReading = (item, reading, description) =>
  description.replace(/^Reads .+?(?=, and must be )/, () => `Reads ${readingWords(item, reading)}`);

const isAbove = (min, max) => Number.isFinite(min) && Number.isFinite(max) && min > max;

/**
 * Each kind of item: its name in the editor, the `fields` that only it has (each with its input's label), whether its answer `takesReading`, and a
 * `summary` of one such item for the editor's list.
 */
export const ITEM_KINDS = Object.freeze({
  pass_fail: { label: 'Pass or fail', fields: {}, takesReading: false, summary: () => null },
  number: {
    label: 'Number',
    fields: {
      unit: optionalLine('Unit', LIMITS.unit).meta({ label: 'Unit', example: 'mm' }),
      min: decimalField('Lowest')
        .test((min, { parent: { max }, createError }) =>
          isAbove(min, max) ? createError({ message: `Lowest (${min}) must not be above highest (${max}).` }) : true,
        )
        .meta({ label: 'Lowest that passes', example: '1.5' }),
      max: decimalField('Highest').meta({ label: 'Highest that passes' }),
    },
    takesReading: true,
    summary: (item) => rangeWords(item) ?? (item.unit ? `Reading in ${item.unit}` : 'Reading'),
  },
});

/** Undefined for a kind from a later release. An item that 1.0.0 stored has no `kind`. */
export const kindOf = (item) => ITEM_KINDS[item.kind ?? 'pass_fail'];

/** Whether a checklist has an item that this release can't ask. The app must then be updated. */
export const hasUnknownKind = (template) => template.items.some((item) => !kindOf(item));

/** Another kind's field is refused rather than dropped, since a range that was dropped would pass any reading. */
const ofKindOnly = (kind, field) =>
  field.default(null).test((value, { parent, path, createError }) => {
    const message = `${path.split('.').at(-1)} is only for an item whose kind is ${kind}.`;
    return value == null || parent.kind === kind || createError({ message });
  });

const KIND_FIELDS = Object.fromEntries(
  Object.entries(ITEM_KINDS).flatMap(([kind, { fields }]) =>
    Object.entries(fields).map(([name, field]) => [name, ofKindOnly(kind, field)]),
  ),
);

export const templateItemSchema = object({
  key: optionalLine('Key', LIMITS.name).default(null),
  section: requiredLine('Section', LIMITS.section),
  label: requiredLine('Item', LIMITS.label),
  hint: optionalLine('What to look for', LIMITS.hint).default(null),
  required: flagField('Required').default(true),
  allow_na: flagField('Allow N/A').default(false),
  kind: choiceField('Kind', Object.keys(ITEM_KINDS)).default('pass_fail'),
  ...KIND_FIELDS,
  min_severity: choiceField('Lowest severity', SEVERITIES).nullable().default(null),
  photo_required: flagField('Photo required').default(false),
});

export const templateSchema = object({
  name: requiredLine('Checklist name', LIMITS.name),
  vehicle_type: optionalLine('Vehicle type', LIMITS.vehicleType),
  items: array(templateItemSchema)
    .typeError('Items must be a list.')
    .required('Items must be a list.')
    .max(LIMITS.templateItems, `A checklist holds at most ${LIMITS.templateItems} items.`),
});

/** Every field that an admin sets on an item, with its value when they don't. */
export const ITEM_DEFAULTS = Object.freeze(templateItemSchema.getDefault());

export const ITEM_FIELDS = Object.freeze(Object.keys(ITEM_DEFAULTS));

/** Just those fields of an item, with the default for each that it lacks or that belongs to another kind. */
export function itemFields(item) {
  const applies = (name) => !(name in KIND_FIELDS) || name in (kindOf(item)?.fields ?? KIND_FIELDS);
  return Object.fromEntries(
    ITEM_FIELDS.map((name) => [name, (applies(name) ? item[name] : null) ?? ITEM_DEFAULTS[name]]),
  );
}

/** What sets an item apart from a plain required one, in a few words each. */
export const itemTraits = (item) =>
  [
    kindOf(item)?.summary(item),
    !item.required && 'Optional',
    item.allow_na && 'N/A allowed',
    item.photo_required && 'Photo required',
    { major: 'Major or Critical', critical: 'Always Critical' }[item.min_severity],
  ].filter(Boolean);

/** The severities that a driver may give a fault on an item, least serious first. */
export const severitiesFor = (item) => SEVERITIES.slice(Math.max(severityRank(item?.min_severity), 0));

/** A severity, raised to its item's lowest. */
export const raisedSeverity = (item, severity) => worstSeverity([severity, item?.min_severity]);
