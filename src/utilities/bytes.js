// Small helpers for reading and building binary files.
export const textAt = (bytes, at, length) =>
    String.fromCharCode(...bytes.subarray(at, at + length));

export const bytesOfText = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const bigEndian = (value, length) =>
    Uint8Array.from({ length }, (_, index) => value >>> (8 * (length - 1 - index)));

export function join(parts) {
    const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
    let at = 0;
    for (const part of parts) {
        whole.set(part, at);
        at += part.length;
    }
    return whole;
}

export function includesText(bytes, text) {
    const first = text.charCodeAt(0);
    for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
        if (textAt(bytes, at, text.length) === text) {
            return true;
        }
    }
    return false;
}
