import { ValidationError, isSchema, string } from 'yup';

import { problems } from '../core/problems.js';
import { UUID } from './jsonSchemas.js';

/** An optional id in a form or a query, where blank means none. */
export const idField = (name) =>
  string()
    .transform((value) => (typeof value === 'string' ? value.toLowerCase() || undefined : value))
    .typeError(`${name} must be a UUID.`)
    .matches(UUID, `${name} must be a UUID.`);

/** A form that makes a record, and can be sent again with the same `client_id` when its answer was lost. */
export const withClientId = (form) => form.shape({ client_id: idField('client_id') });

/**
 * The tidied values of one of domain's forms, or a 400 that names every bad field.
 * @param {string} [prefix] where in the body these values are, such as `answers[2].fault.`
 */
export function readForm(form, values, prefix = '') {
  const notAForm = () => problems.invalid({ body: 'The body must be a JSON object of plain values.' });
  if (typeof values !== 'object' || values === null || Array.isArray(values)) throw notAForm();
  try {
    return form.validateSync(values, { abortEarly: false, stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    // yup throws a TypeError of its own at an object that it can't turn into text, such as {"toString": 1}.
    if (!ValidationError.isError(error)) throw notAForm();
    const fields = {};
    for (const { path, message } of error.inner) fields[prefix + path] ??= message;
    throw problems.invalid(fields);
  }
}

/** Null stands for a field left out, except where the form gives null a meaning of its own. */
function withoutNulls({ fields, innerType }, value) {
  if (Array.isArray(value)) return innerType ? value.map((entry) => withoutNulls(innerType, entry)) : value;
  if (!fields || typeof value !== 'object' || value === null) return value;
  const isGiven = ([name, field]) => value[name] != null || (value[name] === null && field.spec.nullable);
  const given = Object.entries(fields).filter(isGiven);
  return Object.fromEntries(given.map(([name, field]) => [name, withoutNulls(field, value[name])]));
}

const PARTS = { body: 'body', querystring: 'query' };

/** An `onRoute` hook that lets a route's body or query schema be yup. They move to `config.forms`, for OpenAPI. */
export function validateForms(route) {
  const forms = Object.entries(route.schema ?? {}).filter(([part, schema]) => part in PARTS && isSchema(schema));
  if (forms.length === 0) return;
  route.schema = Object.fromEntries(Object.entries(route.schema).filter(([, schema]) => !isSchema(schema)));
  route.config = { ...route.config, forms };
  route.preHandler = [
    async (request) => {
      for (const [part, form] of forms) {
        request[PARTS[part]] = readForm(form, withoutNulls(form, request[PARTS[part]] ?? {}));
      }
    },
    ...[route.preHandler ?? []].flat(),
  ];
}
