// Covers are placed on a picture of one size. On any other they would miss.
export default function requireSize(found, wanted) {
    if (found.width !== wanted.width || found.height !== wanted.height) {
        throw new Error('The picture has changed size');
    }
}
