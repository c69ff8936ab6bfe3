/** The web app talks to the server that served it. */
export const defaultServer = () => window.location.origin;
