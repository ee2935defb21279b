const addresses = new Map();

async function fetchAsAddress(file) {
    const response = await fetch(`runtime/${file}`);
    if (!response.ok) {
        throw new Error(`runtime/${file} answered ${response.status}`);
    }
    return URL.createObjectURL(await response.blob());
}

// Fetches one of the build's files once, and resolves with an address that needs no connection. So a
// worker can be ended to free its memory, and started again offline.
export default function download(file) {
    if (!addresses.has(file)) {
        const address = fetchAsAddress(file);
        addresses.set(file, address);
        address.catch(() => addresses.delete(file));
    }
    return addresses.get(file);
}

// Everything that opening and saving a photo may need.
export const downloadCodecs = () =>
    Promise.all(
        ['codec.worker.js', 'repaint.worker.js', 'heic.worker.js', 'libheif.wasm'].map(download),
    );
