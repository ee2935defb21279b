// What the app stores about plans. The built-in store keeps its own record, in api/billing.
import isString from 'lodash/isString';
import storedRecord from '../../api/storedRecord';
import { isEntitlement } from '../../plans/entitlement';
import { isQuota } from '../../plans/quota';
import { isReading } from '../../plans/steadyTime';

// Version 1 held no prices, and these were the only ones that it sold at.
const VERSION_1_PRICES = { none: null, weekly: '$2.99', lifetime: '$19.99' };

function addPrices({ entitlement, reading }) {
    const { plan, weeklyRenews, expiresAt } = entitlement;
    const price = VERSION_1_PRICES[plan];
    const nextCharge = plan === 'weekly' && weeklyRenews ? { price, at: expiresAt } : null;
    return { entitlement: { ...entitlement, price, nextCharge, lastChange: null }, reading };
}

// The store's last answer, and the steady clock's last reading.
export const entitlementRecord = storedRecord('entitlement', {
    version: 2,
    migrations: { 1: addPrices },
    isValid: (data) => isEntitlement(data?.entitlement) && isReading(data.reading),
});

export const quotaRecord = storedRecord('quota', { version: 1, isValid: isQuota });

// The name of the last change to a plan that the user was told of.
export const newsRecord = storedRecord('planNews', { version: 1, isValid: isString });
