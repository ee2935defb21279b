export { reachOf } from '../../editing/covers';
export { pathOf as default } from './paths';
