import clock from '../../api/clock';
import { nextReading } from '../../plans/steadyTime';

// The time by which plans are judged. Setting the device's date back does not turn it back.
export default function createSteadyClock() {
    let reading = { time: 0, deviceTime: 0 };
    let readAt = clock.uptime();

    function keep(next) {
        reading = next;
        readAt = clock.uptime();
        return reading;
    }

    return {
        read: () => keep(nextReading(reading, clock.now(), clock.uptime() - readAt)),

        // Carries on from a reading that an earlier launch stored.
        resume: keep,

        // The store's word settles the time, so a date once set ahead locks nobody out.
        setTo: (time) => keep({ time, deviceTime: clock.now() }),
    };
}
