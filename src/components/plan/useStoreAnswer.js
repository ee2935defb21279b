import { useEffect, useState } from 'react';
import reportStoreError from '../../state/plan/reportStoreError';

// Asks the store a question, and again whenever `subject` changes. Gives the latest `answer`,
// whether the last asking `failed`, and `retry`.
export default function useStoreAnswer(ask, subject) {
    const [tries, setTries] = useState(0);
    const [result, setResult] = useState({});

    useEffect(() => {
        const asking = new AbortController();
        const keep = (next) => !asking.signal.aborted && setResult(next);
        ask().then(
            (answer) => keep({ answer }),
            (error) => {
                reportStoreError(error, 'reading from the store');
                keep({ failed: true });
            },
        );
        return () => asking.abort();
    }, [ask, subject, tries]);

    function retry() {
        setResult({});
        setTries(tries + 1);
    }

    return { ...result, retry };
}
