import { TimeoutError } from 'p-timeout';
import BillingError from '../../api/billing/BillingError';
import reportError from '../../utilities/reportError';

// A store that is out of reach is an everyday state, which the screens show. The rest are faults.
export default function reportStoreError(error, doing) {
    const isOutOfReach = error instanceof BillingError && error.code === 'unavailable';
    const fault = isOutOfReach ? error.cause : error;
    if (fault && !(fault instanceof TimeoutError)) {
        reportError(fault, doing);
    }
}
