export { default as StaffList } from './StaffList';
