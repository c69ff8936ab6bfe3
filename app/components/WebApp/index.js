// Only the web build installs and updates itself; see the web twin.
export const InstallNotice = () => null;
export const UpdateNotice = () => null;
