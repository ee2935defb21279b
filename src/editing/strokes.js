export { strokeAlong } from './shapes';
