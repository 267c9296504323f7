export { openTab, press, tap, type } from './gestures';
export { setOnline } from './network';
export { renderApp, restartApp } from './renderApp';
export * from './server';
