// Importing this makes dates and prices American whatever the machine's locale, so that a test can
// spell them out.
const FORMATTERS = [
    [Date.prototype, 'toLocaleDateString'],
    [Date.prototype, 'toLocaleTimeString'],
    [Number.prototype, 'toLocaleString'],
];

for (const [prototype, name] of FORMATTERS) {
    const format = prototype[name];
    prototype[name] = function (_, options) {
        return format.call(this, 'en-US', options);
    };
}
