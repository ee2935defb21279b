export { MIN_SIDE } from './shapes';
