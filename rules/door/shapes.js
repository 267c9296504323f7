// The shapes that the phone and the server share. This file has no code.

/**
 * What staff did. Actions are only ever added; an undo is one more.
 * @typedef {object} Action
 * @property {string} id made by the phone, so sending it again changes nothing
 * @property {'checkin'|'exit'|'handout'|'pay'|'register'|'undo'} kind
 * @property {string} codeHash of the code that was scanned
 * @property {string} at in UTC, as `toISOString` writes it
 * @property {string} [stationId] without it, the main station
 * @property {string} [promoItemId] a handout's item
 * @property {string} [variantId] a handout's size
 * @property {number} [count] items handed out, or tickets paid for
 * @property {string} [levelId] of a walk-up, or of the ticket paid for
 * @property {boolean} [paid] whether a walk-up paid at once
 * @property {string} [undoes] the id of the action that an undo takes back
 * @property {string} [void] why it changes no ticket: its code's fault
 * @property {string} [stamp] the rule that it broke on arrival; it still counts
 * @property {string} [byUserId] stored, it also has `byName` and `deviceId`
 */

/**
 * A ticket as a door holds it: hashes, never a code.
 * @typedef {object} Row
 * @property {string} id
 * @property {number} version its newest action's, or else `ticketVersion`
 * @property {number} ticketVersion the version of all but its actions
 * @property {string} codeHash
 * @property {?string} barcodeHash of another seller's code, which also admits
 * @property {string[]} formerCodeHashes codes and barcodes that were replaced
 * @property {boolean} transferred it changed hands, and so has left its order
 * @property {string} holderName
 * @property {string} holderEmail empty for a guest with no address
 * @property {Record<string, string>} answers to the door's and sizes' questions
 * @property {string} levelId
 * @property {string} registrationId its order's id
 * @property {string} reference its order's, as are `priceText` and `quantity`
 * @property {'pending'|'paid'|'waived'} paymentStatus
 * @property {string} [paymentMark] the organizer's, while a door payment stands
 * @property {'valid'|'checked_in'|'cancelled'} status
 * @property {?string} checkedInAt
 * @property {Action[]} actions
 */

/**
 * What a ticket's actions add up to.
 * @typedef {object} State
 * @property {?Action} checkin its first entry, at any station
 * @property {Map<string, {first: ?Action, days: Map<number, {first: ?Action,
 *   last: Action}>}>} visits by station: the first entry, and for each day its
 *   first entry and its last entry or exit
 * @property {Record<string, number>} limits by item, those of its level
 * @property {Record<string, number>} given by item, what counts against limits
 * @property {Record<string, number>} givenByDay the same by item and day
 * @property {Action[]} handouts all that left a table, on a dead code too
 * @property {?Action} pay the first payment for its order
 * @property {string} paymentStatus
 * @property {?Action} walkUp the action that made the ticket
 * @property {boolean} isCancelled also when its walk-up is undone
 * @property {?Action} formerCodeUse an entry on a code that was replaced
 * @property {Map<string, string>} flags reasons, by action id
 * @property {Set<string>} undone action ids
 * @property {number} size how many actions it has
 */

/**
 * All that a decision about one code needs.
 * @typedef {object} Scene
 * @property {object} rules the event's, from `prepare`
 * @property {?Row} ticket the one that has or had the code
 * @property {State} state
 * @property {string} [role] of whoever acts
 * @property {'unknown'|'other_event'} [stray] why there is no ticket
 * @property {number} [placesLeft] in a walk-up's level, where that is known
 */

export {};
