import { api } from './api';

export const requestCode = body => api.post('/auth/email/request', body);
export const verifyCode = body => api.post('/auth/email/verify', body);
export const fetchMe = () => api.get('/me');
export const updateMe = changes => api.patch('/me', changes);

// The token is named here because the phone forgets it without waiting.
export const endSession = token =>
  api.post(
    '/auth/sign-out',
    {},
    { headers: { Authorization: `Bearer ${token}` } },
  );
