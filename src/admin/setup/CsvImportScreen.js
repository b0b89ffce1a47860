export { default } from './import/CsvImportScreen';
