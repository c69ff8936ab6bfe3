import { dataOf } from './client';

const HEALTH_TIMEOUT = 8000;

/** A server whose disk is full can still be read from. */
const unlessDiskFull = (failure) => (failure.status === 507 ? { service: 'driver-prestart' } : Promise.reject(failure));

export const checkHealth = (api) => api.get('/health', { timeout: HEALTH_TIMEOUT }).then(dataOf, unlessDiskFull);
export const requestCode = (api, phone) => api.post('/auth/otp/send', { phone }).then(dataOf);
export const redeemCode = (api, phone, code) => api.post('/auth/otp/verify', { phone, code }).then(dataOf);
export const switchMember = (api, member_id) => api.post('/auth/switch', { member_id }).then(dataOf);
export const revokeToken = (api) => api.post('/auth/sign-out', {});
export const signOutOtherDevices = (api) => api.post('/auth/sign-out-others', {});
export const requestNumberCode = (api, phone) => api.post('/me/phone/code', { phone }).then(dataOf);
export const changeOwnNumber = (api, phone, code) => api.put('/me/phone', { phone, code }).then(dataOf);
export const removeDevice = (api) => api.delete('/me/device');
export const getMe = (api) => api.get('/me').then(dataOf);
export const getWebPushKey = async (api) => (await api.get('/me/web-push')).data.public_key;
export const changeMe = (api, changes) => api.patch('/me', changes).then(dataOf);
export const deleteMe = (api) => api.delete('/me');
