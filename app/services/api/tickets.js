import { api } from './client';

// Anyone can make tickets and offers out to an address, so a list has an end.
const MAX_PAGES = 3;

const ticketPath = id => `/tickets/${encodeURIComponent(id)}`;
const transferPath = id => `/transfers/${encodeURIComponent(id)}`;

async function fetchList(listName, { params, signal, maxPages = MAX_PAGES }) {
  const pages = [];
  let cursor;
  do {
    const page = await api.get(`/me/${listName}`, {
      params: { ...params, cursor },
      signal,
    });
    pages.push(page[listName]);
    cursor = page.cursor;
  } while (cursor && pages.length < maxPages);
  return { rows: pages.flat(), isCut: Boolean(cursor) };
}

/** A list that `isCut` still has every ticket that the user bought or accepted. */
export async function fetchMyTickets(signal) {
  const { rows, isCut } = await fetchList('tickets', { signal });
  if (!isCut) return { tickets: rows, isCut };
  const chosen = await fetchList('tickets', {
    params: { chosen: true },
    signal,
    maxPages: Infinity,
  });
  return { tickets: [...rows, ...chosen.rows], isCut };
}

export const fetchMyOffers = async signal =>
  (await fetchList('transfers', { signal })).rows;

export const register = order => api.post('/registrations', order);
export const fetchTicket = (id, signal) => api.get(ticketPath(id), { signal });
export const editTicket = (id, changes) => api.patch(ticketPath(id), changes);
export const cancelTicket = id => api.post(`${ticketPath(id)}/cancel`);
export const calendarPath = id => `${ticketPath(id)}/calendar.ics`;

export const offerTicket = (id, toEmail) =>
  api.post(`${ticketPath(id)}/transfer`, { toEmail });
export const fetchTransfer = id => api.get(transferPath(id));
export const acceptTransfer = (id, answers) =>
  api.post(`${transferPath(id)}/accept`, { answers });
export const cancelTransfer = id => api.post(`${transferPath(id)}/cancel`);
