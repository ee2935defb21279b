// Jest runs worklets as ordinary functions. A phone copies each one, with all that it captures, to
// another thread. This fails any test that makes a worklet which would break there, by the rules
// of react-native-worklets/src/memory/serializable.native.ts.
import { types } from 'node:util';
import get from 'lodash/get';
import isPlainObject from 'lodash/isPlainObject';
import uniq from 'lodash/uniq';

const made = [];

// babelPlugin.js adds the calls. `readAgain` gives the captured names' values as they are now.
globalThis.noteWorklet = (worklet, facts, readAgain) => {
    made.push({ worklet, ...facts, readAgain });
    return worklet;
};

// On a phone these are native objects or worklets, though their browser builds, used here, are not.
function isNative(value) {
    const { Skia } = require('@shopify/react-native-skia');
    const { scheduleOnRN, runOnJS } = require('react-native-worklets');
    return [Skia, scheduleOnRN, runOnJS].includes(value) || value?.CanvasKit !== undefined;
}

const isSharedValue = (value) => value?._isReanimatedSharedValue === true;
const isCopiedWhole = (value) =>
    [types.isArrayBufferView, types.isArrayBuffer, types.isRegExp, types.isNativeError].some(
        (isKind) => isKind(value),
    );

// The entries that are copied along with an object, or null when it cannot be copied.
function entriesOf(value) {
    if (isSharedValue(value)) {
        return [['value', value._value]];
    }
    if (types.isMap(value) || types.isSet(value)) {
        return [...value.entries()];
    }
    return Array.isArray(value) || isPlainObject(value) ? Object.entries(value) : null;
}

// Finds the plain functions and class instances within a value, as { path, value }.
function* foreignParts(value, path, seen = new Set()) {
    if (Object(value) !== value || seen.has(value)) {
        return;
    }
    seen.add(value);
    if (value.__workletHash || isNative(value) || isCopiedWhole(value)) {
        return;
    }
    const entries = entriesOf(value);
    if (!entries) {
        yield { path, value };
    }
    for (const [key, part] of entries ?? []) {
        yield* foreignParts(part, `${path}.${key}`, seen);
    }
}

// Of `a.b.get`, where b is a shared value, an array or Skia, only `a.b` is the project's.
function ownPath(closure, names) {
    const end = names.findIndex((_, at) => {
        const value = get(closure, names.slice(0, at + 1));
        return !isPlainObject(value) || isNative(value) || isSharedValue(value);
    });
    return end < 0 ? names : names.slice(0, end + 1);
}

function* faultsOf({ worklet: { __closure: closure }, uses, inParameters, readAgain }, seen) {
    const now = readAgain();
    for (const [name, captured] of Object.entries(closure)) {
        if (!Object.is(captured, now[name])) {
            yield `captures ${name} before it has its value`;
        }
        for (const { path, value } of foreignParts(captured, name, seen.copied)) {
            if (typeof value !== 'function') {
                yield `captures ${path}, a ${value.constructor?.name}, which cannot be copied`;
            }
        }
    }
    for (const { names } of uses.filter((use) => !use.isScheduled)) {
        const own = ownPath(closure, names);
        for (const { path, value } of foreignParts(get(closure, own), own.join('.'), seen.used)) {
            if (typeof value === 'function') {
                yield `uses ${path}, which is not a worklet`;
            }
        }
        if (own[1] === 'current' && Object.isSealed(closure[own[0]])) {
            yield `uses the ref ${own[0]}, of which it gets only a copy`;
        }
    }
    for (const name of inParameters) {
        yield `uses ${name} in a parameter, where captured names do not exist yet`;
    }
}

// What is wrong with the worklets that were made since the last call.
export function takeWorkletFaults() {
    const seen = { copied: new Set(), used: new Set() };
    const faults = made.splice(0).flatMap((entry) => {
        const [, name] = entry.worklet.__initData.code.match(/function\*? ?(\w*)/);
        return [...faultsOf(entry, seen)].map((fault) => `The worklet ${name} ${fault}`);
    });
    return uniq(faults);
}

afterEach(() => expect(takeWorkletFaults()).toEqual([]));
