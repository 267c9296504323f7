// A page cannot change the screen's brightness.
export const brightenScreen = () => {};
export const restoreBrightness = () => {};
