import { movableClock } from './billing/testStore/movableClock';

const deviceClock = {
    async load() {},

    // The date as the device has it, which its owner can change.
    now: () => Date.now(),

    // The date at the store. The built-in store has no clock but the device's.
    storeNow: () => Date.now(),

    // Milliseconds on a counter that changing the date does not touch. It restarts with the app.
    uptime: () => performance.now(),

    // Calls back once after a delay. Returns a function that cancels it.
    after(delay, callback) {
        const timer = setTimeout(callback, delay);
        return () => clearTimeout(timer);
    },
};

// A release bundle has no movable clock (metro.config.js).
export default movableClock?.(deviceClock) ?? deviceClock;
