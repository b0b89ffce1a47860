export { default } from './signs/AreaSignScreen';
