/** A phone runs one copy of the app, so there is never another window to give way to. See the web twin. */
export const claimWindow = () => () => {};
