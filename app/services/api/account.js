import { api } from './client';

export const requestCode = body => api.post('/auth/email/request', body);
export const verifyAddress = body => api.post('/auth/email/verify', body);
export const verifyToken = (provider, body) =>
  api.post(`/auth/${provider}`, body);
export const fetchMe = () => api.get('/me');
export const updateMe = changes => api.patch('/me', changes);
export const fetchPasswordState = () => api.get('/me/password');
export const changePassword = body => api.put('/me/password', body);
export const fetchDeletionEffects = () => api.get('/me/deletion');
export const deleteMyData = body => api.post('/me/deletion', body);

// The token is named here because the phone forgets it without waiting.
export const endSession = token =>
  api.post(
    '/auth/sign-out',
    {},
    { headers: { Authorization: `Bearer ${token}` } },
  );
