/** A phone's app is installed and updated by its store; see the web twin. */
export function startWebApp() {}
