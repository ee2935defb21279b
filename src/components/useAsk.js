import { useContext } from 'react';
import { AskContext } from './Questions';

// Returns `ask({ title, options, destructive, cancel })`, which resolves with the chosen option.
export default function useAsk() {
    return useContext(AskContext);
}
