export { default as InstallNotice } from './InstallNotice';
export { default as UpdateNotice } from './UpdateNotice';
