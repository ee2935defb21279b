// A box this near a tile's edge, as a share of its own size, may be only part of a face.
const NEAR = 0.05;

// Undoes the pass's quarter turns, one at a time, then its mirroring.
function upright(box, { width, height, turns, mirrored }) {
    let { x, y, w, h } = box;
    for (let turn = turns; turn > 0; turn--) {
        const turnedWidth = turn % 2 ? height : width;
        [x, y, w, h] = [y, turnedWidth - x - w, h, w];
    }
    return { x: mirrored ? width - x - w : x, y, w, h };
}

function touchesSeam(start, length, tileStart, tileLength, total) {
    const tileEnd = tileStart + tileLength;
    return (
        (tileStart > 0 && start < tileStart + NEAR * length) ||
        (tileEnd < total && start + length > tileEnd - NEAR * length)
    );
}

// Takes a box from a pass's pixels to the preview's, and notes whether a seam may have cut it.
export default function placeBox(box, pass, preview) {
    const { area, level } = pass;
    const [across, down] = [area.w / pass.width, area.h / pass.height];
    const seen = upright(box, pass);
    const [x, y] = [area.x + seen.x * across, area.y + seen.y * down];
    const [w, h] = [seen.w * across, seen.h * down];
    const isCut =
        touchesSeam(x, w, area.x, area.w, preview.width) ||
        touchesSeam(y, h, area.y, area.h, preview.height);
    return { x, y, w, h, confidence: box.confidence, level, isCut };
}
