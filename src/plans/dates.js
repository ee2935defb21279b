// Dates and lengths of time in words, in the device's locale and time zone.
import { DAY, SECOND } from '../utilities/durations';
import plural from '../utilities/plural';

export const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

export const formatDate = (time) =>
    new Date(time).toLocaleDateString(undefined, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
    });

// For a deadline, where the date alone would promise the whole of that day.
export function formatMoment(time) {
    const hour = new Date(time).toLocaleTimeString(undefined, {
        hour: 'numeric',
        minute: '2-digit',
    });
    return `${formatDate(time)} at ${hour}`;
}

// A time in the last calendar day that is over by `time`.
export const dayBefore = (time) => new Date(time).setHours(0, 0, 0, 0) - 1;

// To the nearest hour until the last day, and rounded down from then on.
export function formatTimeLeft(left) {
    if (left < MINUTE) {
        return 'less than a minute';
    }
    if (left < HOUR) {
        return plural(Math.floor(left / MINUTE), 'minute');
    }
    if (left <= DAY) {
        return plural(Math.floor(left / HOUR), 'hour');
    }
    const hours = Math.round(left / HOUR);
    const days = plural(Math.floor(hours / 24), 'day');
    return hours % 24 ? `${days} ${plural(hours % 24, 'hour')}` : days;
}
