import { api } from './api';

export const fetchMyDoors = cursor =>
  api.get('/me/doors', { params: { cursor } });
