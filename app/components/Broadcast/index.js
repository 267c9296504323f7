export { default as BroadcastForm } from './BroadcastForm';
