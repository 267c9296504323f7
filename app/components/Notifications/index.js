export { default as Message } from './Message';
export { default as NotificationRow } from './NotificationRow';
export { default as Request } from './Request';
