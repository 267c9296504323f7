// Who may do what at an event. A role is `organizer`, `manager`, `staff`,
// `removed` (was on the staff), or undefined for everyone else.
const ROLES_BY_VERB = {
  workDoor: ['organizer', 'manager', 'staff'],
  manage: ['organizer', 'manager'],
  cancelEvent: ['organizer'],
  appointManagers: ['organizer'],
};

export const may = (role, verb) => ROLES_BY_VERB[verb].includes(role);
