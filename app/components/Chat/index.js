export { default as EventChatButtons } from './EventChatButtons';
export { default as Unsent } from './Unsent';
