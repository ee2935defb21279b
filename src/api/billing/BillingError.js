// Why a store did not do as asked. `code` is 'unavailable', 'cancelled' or 'unknown-plan'.
export default class BillingError extends Error {
    constructor(code, options) {
        super(`Billing: ${code}`, options);
        this.code = code;
    }
}
