export { default as EventChatButtons } from './EventChatButtons';
