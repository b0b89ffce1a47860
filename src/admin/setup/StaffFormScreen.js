export { default } from './staff/StaffFormScreen';
