/** How long before an event starts its ticket holders are reminded. */
export const REMINDER_MS = 24 * 3_600_000;
