/**
 * A route's options.
 * @param {'public'|'account'|'member'|'admin'|'owner'} access the least that a caller must be
 * @param {string} summary
 * @param {object} [more] `body` and `query` are yup or JSON Schema; for `deactivated` see auth/guard.js
 */
export const route = (access, summary, { body, query, bodyLimit, ...config } = {}) => ({
  bodyLimit,
  config: { access, ...config },
  schema: { summary, ...(body && { body }), ...(query && { querystring: query }) },
});
