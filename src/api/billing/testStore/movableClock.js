import switches from './switches';

// Wraps the device's clock. `timePassed` is time gone by for everyone, timers included;
// `deviceClockError` is the owner changing the date, which neither the store nor a timer sees.
export function movableClock(real) {
    const passed = () => switches.get().timePassed;
    const uptime = () => real.uptime() + passed();

    return {
        load: switches.load,
        now: () => real.now() + passed() + switches.get().deviceClockError,
        storeNow: () => real.storeNow() + passed(),
        uptime,

        after(delay, callback) {
            const due = uptime() + delay;
            const fire = () => {
                cancel();
                callback();
            };
            let cancelTimer = real.after(delay, fire);
            const unsubscribe = switches.subscribe(() => {
                cancelTimer();
                cancelTimer = real.after(Math.max(0, due - uptime()), fire);
            });
            const cancel = () => {
                cancelTimer();
                unsubscribe();
            };
            return cancel;
        },
    };
}
