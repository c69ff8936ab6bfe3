const ASK_OPERATOR = 'Tell whoever runs your server.';

function failing(title, failure, when) {
  const whose = failure?.member_name ? ` for ${failure.member_name}` : '';
  const cause = failure ? `The gateway ${failure.problem}${whose}. First failure: ${when(failure.since)}. ` : '';
  return { tone: 'error', title, message: `${cause}A fault may not reach a closed phone. ${ASK_OPERATOR}` };
}

const NOBODY_ALERTED = {
  tone: 'error',
  title: 'Nobody is alerted to faults',
  message: 'Every admin has Fault alerts off in Settings, so even a Critical fault alerts no one.',
};

const CAPPED = {
  tone: 'error',
  title: 'Today’s text limit was reached',
  message: 'Some fault texts were not sent. The limit resets at midnight UTC.',
};

const closedApp = ({ push }) => ({
  tone: 'warning',
  title: 'A closed app gets no alerts',
  message: push
    ? 'No admin with fault alerts on has a device that takes push. Turn it on in Settings on one.'
    : 'Ask whoever runs your server to set up push or text messages.',
});

/**
 * Whatever could keep a fault from reaching the office, as Notices, the worst first.
 * @param {object} routes from GET /alerts/routes
 * @param {(time: string) => string} when
 */
export const alertWarnings = (routes, when) =>
  [
    routes.fault_recipients === 0 && NOBODY_ALERTED,
    routes.text_failing && failing('Texts are failing', routes.text_failure, when),
    routes.push_failing && failing('Push is failing', routes.push_failure, when),
    routes.text_capped && CAPPED,
    routes.fault_recipients > 0 && routes.reaches_closed_phone === false && closedApp(routes),
  ].filter(Boolean);

const RESULTS = {
  sent: () => 'the gateway took it. Check that it reached your phone.',
  failed: (problem) => `failed. The gateway ${problem}.`,
  capped: () => 'not sent, as today’s limit was reached.',
  no_device: () => 'not sent, as you have no device that takes it.',
  off: () => 'not set up on this server.',
};

/** What a test alert did by each route, as a Notice. */
export function testOutcome({ push, text }) {
  const results = [push.result, text.result];
  const failed = results.some((result) => ['failed', 'capped'].includes(result));
  const [tone, title] = failed
    ? ['error', 'The test failed']
    : results.includes('sent')
      ? ['success', 'The test was sent']
      : ['warning', 'The test reached only this app'];
  const line = (name, { result, problem }) => `${name}: ${RESULTS[result](problem)}`;
  return { tone, title, message: [line('Push', push), line('Text', text)].join('\n') };
}
