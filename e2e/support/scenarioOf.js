/**
 * Makes `scenario(name, story, options)` from a driver's way to declare a test. After the first platform, the suites
 * repeat only those declared with `scenario.everywhere`.
 */
export const scenarioOf = (declare) =>
  Object.assign((...test) => void (process.env.E2E_ONLY_EVERYWHERE || declare(...test)), { everywhere: declare });
