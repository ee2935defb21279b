// A failure whose message is written for the person using the app, and is shown as it stands.
export default class UserError extends Error {}

export function messageOf(error, otherwise) {
    return error instanceof UserError ? error.message : otherwise;
}
