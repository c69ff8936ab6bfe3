import pino from 'pino';

const PHONE = /\+\d{4,12}(\d{3})\b/g;

const maskPhones = (text) => text.replace(PHONE, '+…$1');

/** Only these parts of an error are logged: database drivers put the offending row's values in the others. */
const describeError = (error) => ({
  type: error.name,
  code: error.code,
  message: maskPhones(String(error.message)),
  stack: maskPhones(String(error.stack)),
});

/** The route's pattern stands for the address, so nothing that a client sent reaches the log. */
const describeRequest = (request) => ({ method: request.method, route: request.routeOptions?.url });

/** Lines that can't be written, as to a file on a full disk, are dropped: the server must still answer. */
const standardOutput = () => pino.destination({ sync: true, maxLength: 1024 * 1024 }).on('error', () => {});

/** JSON lines, on standard output unless a stream is given. */
export const createLog = ({ logLevel }, stream = standardOutput()) =>
  pino(
    {
      level: logLevel,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: describeError, req: describeRequest },
    },
    stream,
  );

/**
 * One line for each answered request. Those that succeed are logged at `debug`, so that the usual log holds what
 * an operator must see, and a passcode on the terminal doesn't scroll away.
 */
export function logRequests(app) {
  app.addHook('onResponse', (request, reply, done) => {
    const level = reply.statusCode < 400 ? 'debug' : 'info';
    if (request.log.isLevelEnabled(level)) {
      const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime), ip: request.ip };
      request.log[level]({ ...describeRequest(request), ...outcome }, 'request');
    }
    done();
  });
}
