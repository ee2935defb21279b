export { isPrepared } from './photo';
