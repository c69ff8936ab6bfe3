import { Problem, problem, problems } from '../core/problems.js';
import { isDiskFull, isOutage } from '../db/errors.js';
import { UUID } from './jsonSchemas.js';

const EXPLANATIONS = {
  required: () => 'is required',
  enum: ({ allowedValues }) => `must be one of: ${allowedValues.join(', ')}`,
  format: () => 'must be an ISO 8601 time with its zone, like 2027-01-06T04:30:00Z',
  pattern: ({ pattern }) => (pattern === UUID.source ? 'must be a UUID' : 'is not in the expected form'),
  maxItems: ({ limit }) => `can hold at most ${limit} entries`,
};

/** Names the field as yup does, `answers[2].value`, so that clients read one kind of path. */
function schemaProblem({ instancePath, keyword, params, message }) {
  const pointer = keyword === 'required' ? `${instancePath}/${params.missingProperty}` : instancePath;
  const dotted = pointer.replace(/\/(\d+)/g, '[$1]').replaceAll('/', '.');
  const path = dotted.slice(1) || 'body';
  return problems.invalid({ [path]: `${path} ${EXPLANATIONS[keyword]?.(params) ?? message}.` });
}

function problemOf(error) {
  if (error instanceof Problem) return error;
  if (error.validation) return schemaProblem(error.validation[0]);
  if (error.statusCode === 413) return problems.tooLarge('That is more than the server takes in one request.');
  if (error.statusCode === 404) return problems.notFound('Route');
  if (error.statusCode < 500) return problem(400, 'invalid', `The request could not be read: ${error.message}`);
  if (isDiskFull(error)) return problems.diskFull();
  return isOutage(error) ? problems.unavailable() : problems.serverFault();
}

/** Answers any error in the API's one shape. What went wrong inside goes only to the log. */
export function sendError(error, request, reply) {
  const { status, code, message, extra } = problemOf(error);
  if (status >= 500 && !(status === 507 && error instanceof Problem))
    request.log.error({ err: error }, 'request failed');
  if (extra?.retry_after_s) reply.header('retry-after', extra.retry_after_s);
  return reply.code(status).send({ error: { code, message, ...extra } });
}
