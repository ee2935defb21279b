// A named export, which is undefined in a release bundle (metro.config.js).
export { default as TestStorePanel } from './TestStorePanel';
