import memoize from 'lodash/memoize';

// Remembers `compute(object)` for as long as that object lives. The object must never change.
export default function memoizeByObject(compute) {
    return Object.assign(memoize(compute), { cache: new WeakMap() });
}
