import reportError from '../../utilities/reportError';
import { newsRecord } from './records';

const nameOf = ({ kind, plan, at }) => `${plan} ${kind} ${at}`;

// Keeps `news`: the last change to a plan, until the user has been told of it.
export default function createNews(plan) {
    plan.set({ news: null });
    let told = null;

    const keepFromLaterLaunches = (news) =>
        newsRecord.write(nameOf(news)).catch((error) => reportError(error, 'noting plan news'));

    return {
        async load() {
            told = await newsRecord.readOr(null);
        },

        unlessTold: (change) => (change && nameOf(change) !== told ? change : null),

        // The news is on screen, and stays there. If it broke while the app was running, nobody
        // may be looking, so the next launch repeats it unless it has been dismissed.
        shown() {
            const { news, launchedAt } = plan.get();
            if (news && news.at <= launchedAt) {
                keepFromLaterLaunches(news);
            }
        },

        dismiss() {
            const { news } = plan.get();
            if (news) {
                told = nameOf(news);
                plan.set({ news: null });
                keepFromLaterLaunches(news);
            }
        },
    };
}
