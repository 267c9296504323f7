// A browser has no tray here: a push is a toast, and nothing is scheduled.
const nothing = () => {};

export const isAllowed = async () => false;
export const askPermission = async () => {};
export const show = nothing;
export const unscheduleAllBut = nothing;
export const dismissAll = nothing;
export const setQuiet = nothing;
export const onTap = () => nothing;
