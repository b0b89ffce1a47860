export { default } from './areas/AreaFormScreen';
