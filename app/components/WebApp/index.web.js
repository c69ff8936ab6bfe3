export { default as InstallNotice } from './InstallNotice';
export { default as UpdateNotice } from './UpdateNotice';
export { default as WebPushSwitch } from './WebPushSwitch';
