import localStore from './billing/localStore';
import { withTestControls } from './billing/testStore/controls';

// getPlans, purchase, restore, getEntitlement and openManage, as docs/billing.md describes them.
// A release bundle has no test controls (metro.config.js).
export default withTestControls?.(localStore) ?? localStore;
