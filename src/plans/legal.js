// The Terms and Privacy pages, as { heading: paragraph }. Prices are the store's to give.
import { NO_MONEY } from './wording';

export const TERMS = {
    'No money changes hands': `${NO_MONEY} Its plans run on this device only, as described here.`,
    'What is free':
        'Finding faces and editing are always free. Saving or sharing an edit that hides ' +
        'something takes one of your free saves, once: saving the same edit again is free. ' +
        'When they are used up, saving anything new needs a plan.',
    Weekly:
        'Weekly renews every week at the price shown, until you cancel. A free trial, where ' +
        'one is offered, can be had once, and becomes a paid week unless you cancel before it ends.',
    Lifetime:
        'Lifetime is one payment. Buying it does not cancel Weekly: if you have both, the app ' +
        'offers to cancel Weekly in one tap.',
    Cancelling:
        "Manage, in Settings, opens the store's subscription page, where one tap cancels Weekly. " +
        'It then works to the end of its week or trial, and can be resumed until then.',
    'If a renewal fails':
        'Weekly keeps working until the date that the app shows, and ends then unless the ' +
        'payment is made. Cancelling in that time ends it at once.',
    'Without a connection':
        'Weekly works to the end of the week or trial that the store last confirmed. Lifetime ' +
        'works for 7 days after the store last confirmed it. After that, only free saves work ' +
        'until the store can be reached. Your plan and your edits are kept.',
    'Check before you share':
        'No detector finds every face, and clothes or surroundings can identify a person. Look ' +
        'over each photo before you share it. Your original stays in your library, unchanged.',
};

export const PRIVACY = {
    'What stays on this device':
        'Your settings, your plan, your count of free saves, and working copies of the photos ' +
        'that you are editing, with their edits. A working copy is deleted when its photo leaves ' +
        'the queue.',
    'Location and metadata':
        'Saved and shared copies carry no location, camera or date tags, unless you switch off ' +
        '"Remove location & metadata".',
    Purchases: "This version's store runs on the device, so buying a plan sends nothing anywhere.",
};
