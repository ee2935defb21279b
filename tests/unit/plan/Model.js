// The rules of plans and free saves, written again without the app's code, to test it against.
const DAY = 86400000;

export default class Model {
    online = true;

    // At the store.
    lifetime = false;
    weekly = null;
    hadTrial = false;
    pending = null;
    declining = false;
    cents = 0;

    // In the app: the store's last answer, and time that a date set back has hidden from it.
    known = { plan: 'none' };
    hidden = 0;
    used = 0;
    paid = new Set();

    constructor(now) {
        this.now = now;
    }

    get unlocked() {
        const { plan, until, at } = this.known;
        const now = this.now - this.hidden;
        return plan !== 'none' && now < until && now <= at + 7 * DAY;
    }

    get unconfirmed() {
        const { plan, renews } = this.known;
        return !this.unlocked && (plan === 'lifetime' || (plan === 'weekly' && renews));
    }

    get lapse() {
        return Math.min(this.known.until, this.known.at + 7 * DAY + 1) + this.hidden;
    }

    get weeklyEnd() {
        const { due, renews } = this.weekly;
        return renews && due <= this.now ? due + 3 * DAY : due;
    }

    bill() {
        const { weekly } = this;
        if (weekly?.renews && !this.declining && weekly.due <= this.now) {
            const weeks = Math.floor((this.now - weekly.due) / (7 * DAY)) + 1;
            this.cents += 299 * weeks;
            weekly.due += weeks * 7 * DAY;
        }
        if (weekly && this.weeklyEnd <= this.now) {
            this.weekly = null;
        }
    }

    sell(planId) {
        if (this.lifetime || this.pending === planId) {
            return;
        }
        if (planId === 'lifetime') {
            Object.assign(this, { lifetime: true, pending: null, cents: this.cents + 1999 });
        } else if (!this.weekly) {
            this.weekly = { due: this.now + (this.hadTrial ? 7 : 3) * DAY, renews: true };
            this.cents += this.hadTrial ? 299 : 0;
            this.hadTrial = true;
        }
    }

    order(planId) {
        if (!this.lifetime && !(planId === 'weekly' && this.weekly)) {
            this.pending = planId;
        }
    }

    happen(event) {
        const { pending, weekly } = this;
        if (event === 'cancel' && weekly) {
            weekly.renews = false;
        } else if (event === 'resume' && weekly && !this.lifetime) {
            weekly.renews = true;
        } else if (event === 'approvePending' || event === 'declinePending') {
            this.pending = null;
            if (pending && event === 'approvePending') {
                this.sell(pending);
            }
        } else if (event === 'failRenewals' || event === 'fixPayment') {
            this.declining = event === 'failRenewals';
        } else if (event === 'refund' && this.lifetime) {
            this.lifetime = false;
        } else if (event === 'refund' || event === 'expireWeekly') {
            this.weekly = null;
        }
        this.bill();
    }

    ask() {
        if (this.online) {
            this.hidden = 0;
            this.known = {
                plan: this.lifetime ? 'lifetime' : this.weekly ? 'weekly' : 'none',
                until: this.lifetime || !this.weekly ? Infinity : this.weeklyEnd,
                renews: Boolean(this.weekly?.renews),
                pending: this.pending,
                at: this.now,
            };
        }
    }

    // A running app asks the store each time that its plan lapses.
    wait(milliseconds, running) {
        const end = this.now + milliseconds;
        while (this.now < end) {
            const watching = running && this.unlocked;
            const { lapse } = this;
            this.now = watching ? Math.min(lapse, end) : end;
            this.bill();
            if (watching && this.now === lapse) {
                this.ask();
            }
        }
    }

    // Returns whether the save may be tried.
    save({ editKey, hidesSomething }, counts) {
        if (this.paid.has(editKey)) {
            return true;
        }
        const atStake = !this.unlocked && (hidesSomething || this.used >= 3);
        if (atStake && (this.unconfirmed || this.known.pending)) {
            this.ask();
        }
        if (!this.unlocked && this.used >= 3) {
            return false;
        }
        if (counts && hidesSomething) {
            this.paid.add(editKey);
            this.used += this.unlocked ? 0 : 1;
        }
        return true;
    }
}
