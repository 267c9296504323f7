import { createSelector, createSlice } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import { ticketsToStore } from '../utils/storedTickets';
import { selectUser, sessionEnded } from './sessionSlice';

const MAX_OPENED = 200;
const EMPTY = { ownerId: null, tickets: [], events: {}, openedIds: [] };

// Each event is kept once. Answers can be long, and are read when edited.
const packed = tickets => ({
  tickets: tickets.map(({ event, answers, ...ticket }) => ticket),
  events: Object.fromEntries(tickets.map(({ event }) => [event.id, event])),
});

const unpacked = ({ tickets, events }) =>
  tickets.map(ticket => ({ ...ticket, event: events[ticket.eventId] }));

function merged(older, newer) {
  const byId = new Map([...older, ...newer].map(ticket => [ticket.id, ticket]));
  return packed([...byId.values()]);
}

const holds = (state, ticket) => {
  const kept = state.tickets.filter(({ id }) => id === ticket.id);
  const events = { [ticket.eventId]: state.events[ticket.eventId] };
  return (
    JSON.stringify({ tickets: kept, events }) ===
    JSON.stringify(packed([ticket]))
  );
};

/** The signed-in user's tickets, kept for when there is no network. */
const slice = createSlice({
  name: 'tickets',
  initialState: EMPTY,
  reducers: {
    /** A list that `isCut` may lack a ticket that was opened, which then stays. */
    ticketsLoaded(state, { payload: { ownerId, tickets, isCut } }) {
      const before = ownerId === state.ownerId ? state : EMPTY;
      const { openedIds } = before;
      const opened = isCut
        ? unpacked(before).filter(({ id }) => openedIds.includes(id))
        : [];
      return { ownerId, openedIds, ...merged(opened, tickets) };
    },
    ticketsChanged(state, { payload: { ownerId, tickets } }) {
      // An open ticket is fetched every few seconds, and is mostly the same.
      if (ownerId !== state.ownerId || tickets.every(it => holds(state, it))) {
        return state;
      }
      return { ...state, ...merged(unpacked(state), tickets) };
    },
    ticketGone(state, { payload: ticketId }) {
      return {
        ...state,
        ...packed(unpacked(state).filter(({ id }) => id !== ticketId)),
      };
    },
    ticketOpened(state, { payload: ticketId }) {
      const openedIds = [...new Set([ticketId, ...state.openedIds])];
      return { ...state, openedIds: openedIds.slice(0, MAX_OPENED) };
    },
  },
  extraReducers: on => on.addCase(sessionEnded, () => EMPTY),
});

export const storedTicketsLimit = createTransform(
  state => ({
    ...state,
    ...packed(ticketsToStore(unpacked(state), state.openedIds)),
  }),
  null,
  { whitelist: [slice.name] },
);

export const { ticketsLoaded, ticketsChanged, ticketGone, ticketOpened } =
  slice.actions;

/** False until this user's tickets have been fetched once. */
export const selectKnowsTickets = state =>
  state.tickets.ownerId === selectUser(state)?.id;

/** Each ticket as `GET /me/tickets` gives it, without its `answers`. */
export const selectTickets = createSelector(
  state => (selectKnowsTickets(state) ? state.tickets : EMPTY),
  unpacked,
);

export default slice.reducer;
