export const defaultServerUrl = window.location.origin;

export const canChooseServer = false;
