export { default } from './signs/PrintSignsScreen';
