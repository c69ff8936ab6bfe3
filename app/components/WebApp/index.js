// Only the web build installs and updates itself, and has Web Push; see the web twin.
export const InstallNotice = () => null;
export const UpdateNotice = () => null;
export const WebPushSwitch = () => null;
