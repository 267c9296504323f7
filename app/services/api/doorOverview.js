import { exportName } from '../../../rules/guests';
import { api } from './client';
import { shareDownload } from '../device/shareFile';

const doorOf = eventId => `/events/${eventId}/door`;

export const fetchOverview = eventId => api.get(doorOf(eventId));

export const fetchFlags = (eventId, params) =>
  api.get(`${doorOf(eventId)}/flags`, { params });

export const markFlag = (eventId, { id, handled }) =>
  api.put(`${doorOf(eventId)}/flags/${id}`, { handled });

export const adoptActions = (eventId, byUserId) =>
  api.post(`${doorOf(eventId)}/adopt`, { byUserId });

export const discardActions = (eventId, byUserId) =>
  api.post(`${doorOf(eventId)}/discard`, { byUserId });

export const shareDoorLog = (event, format) =>
  shareDownload(
    `${doorOf(event.id)}/log.${format}`,
    exportName(event, 'door-log', format),
  );
