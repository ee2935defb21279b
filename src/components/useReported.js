import { useEffect } from 'react';
import reportError from '../utilities/reportError';

// Reports each error that a component comes to hold.
export default function useReported(error, doing) {
    useEffect(() => {
        if (error) {
            reportError(error, doing);
        }
    }, [error, doing]);
}
