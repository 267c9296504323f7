import { createSelector, createSlice } from '@reduxjs/toolkit';
import { createTransform } from 'redux-persist';
import { selectUser, sessionEnded } from './sessionSlice';

// Android cannot read back a stored value of over 2 MB.
const MAX_STORED_TICKETS = 1000;
const EMPTY = { ownerId: null, tickets: [], events: {} };

// Each event is kept once, and no screen shows a ticket's answers.
const packed = (ownerId, tickets) => ({
  ownerId,
  tickets: tickets.map(({ event, answers, ...ticket }) => ticket),
  events: Object.fromEntries(tickets.map(({ event }) => [event.id, event])),
});

const unpacked = ({ tickets, events }) =>
  tickets.map(ticket => ({ ...ticket, event: events[ticket.eventId] }));

/** The signed-in user's tickets, kept for when there is no network. */
const slice = createSlice({
  name: 'tickets',
  initialState: EMPTY,
  reducers: {
    ticketsLoaded: (state, { payload }) =>
      packed(payload.ownerId, payload.tickets),
    ticketsChanged(state, { payload: { ownerId, tickets } }) {
      if (ownerId !== state.ownerId) return state;
      const changed = new Set(tickets.map(({ id }) => id));
      const others = unpacked(state).filter(({ id }) => !changed.has(id));
      return packed(ownerId, [...others, ...tickets]);
    },
  },
  extraReducers: on => on.addCase(sessionEnded, () => EMPTY),
});

/** Of too many tickets, those whose events end last outlive a restart. */
export const storedTicketsLimit = createTransform(
  state =>
    packed(
      state.ownerId,
      unpacked(state)
        .sort((a, b) => Date.parse(b.event.endAt) - Date.parse(a.event.endAt))
        .slice(0, MAX_STORED_TICKETS),
    ),
  null,
  { whitelist: [slice.name] },
);

export const { ticketsLoaded, ticketsChanged } = slice.actions;

/** False until this user's tickets have been fetched once. */
export const selectKnowsTickets = state =>
  state.tickets.ownerId === selectUser(state)?.id;

/** Each ticket as `GET /me/tickets` gives it, with its `event`. */
export const selectTickets = createSelector(
  state => (selectKnowsTickets(state) ? state.tickets : EMPTY),
  unpacked,
);

export default slice.reducer;
