export { default as AttendeeList } from './AttendeeList';
