import { api } from './client';

const ticketPath = id => `/tickets/${encodeURIComponent(id)}`;
const transferPath = id => `/transfers/${encodeURIComponent(id)}`;

async function fetchWholeList(listName, signal) {
  const all = [];
  let cursor;
  do {
    const page = await api.get(`/me/${listName}`, {
      params: { cursor },
      signal,
    });
    all.push(...page[listName]);
    cursor = page.cursor;
  } while (cursor);
  return all;
}

export const fetchMyTickets = signal => fetchWholeList('tickets', signal);
export const fetchMyOffers = signal => fetchWholeList('transfers', signal);

export const register = order => api.post('/registrations', order);
export const fetchTicket = id => api.get(ticketPath(id));
export const cancelTicket = id => api.post(`${ticketPath(id)}/cancel`);

export const offerTicket = (id, toEmail) =>
  api.post(`${ticketPath(id)}/transfer`, { toEmail });
export const fetchTransfer = id => api.get(transferPath(id));
export const acceptTransfer = (id, answers) =>
  api.post(`${transferPath(id)}/accept`, { answers });
export const cancelTransfer = id => api.post(`${transferPath(id)}/cancel`);
