export { default as NewsForm } from './NewsForm';
