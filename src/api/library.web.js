// The browser reads a download's blob some time after the click.
const DOWNLOAD_GRACE_MS = 10000;

// A browser's library is its downloads folder, which needs no permission.
export default {
    async requestAccess() {
        return true;
    },

    async isDenied() {
        return false;
    },

    async openSettings() {},

    async save({ name, bytes, mimeType }) {
        const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        setTimeout(URL.revokeObjectURL, DOWNLOAD_GRACE_MS, href);
    },
};
