import localStore from './billing/localStore';
import { withTestControls } from './billing/testStore/controls';

// The store, with the methods that docs/billing.md describes.
// A release bundle has no test controls (metro.config.js).
export default withTestControls?.(localStore) ?? localStore;
