// The store's time, as well as the app can tell it between two answers. It follows the device's
// date forwards, and carries on from where it was when that date is set back.
// A reading is { time, deviceTime }.

// `elapsed` is time known to have passed since the last reading, whatever the device's date says.
export const nextReading = (last, deviceTime, elapsed = 0) => ({
    time: last.time + Math.max(deviceTime - last.deviceTime, Math.floor(elapsed), 0),
    deviceTime,
});

export const isReading = (value) =>
    Number.isFinite(value?.time) && Number.isFinite(value.deviceTime);
