// Any warning from React, about act(), keys or props, fails the test that caused it.
import { format } from 'node:util';

const warnings = [];

console.error = (...parts) => warnings.push(format(...parts));

// The app runs on real timers and files here, so it also changes between a test's steps, as it does
// on a phone. Testing Library turns this flag on for the length of each act().
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => expect(warnings.splice(0)).toEqual([]));
