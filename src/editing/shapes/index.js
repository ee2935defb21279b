export { MIN_SIDE } from './limits';
export * from './nearness';
export * from './shape';
export { strokeAlong } from './stroke';
