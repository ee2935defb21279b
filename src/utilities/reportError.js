// The one place for an error that the app recovers from. It goes to this device's log, and nowhere
// else. `doing` says what failed, as in reportError(error, 'deleting a photo').
export default function reportError(error, doing) {
    console.warn(`Face Blur failed while ${doing}:`, error);
}
