const shared = (startA, lengthA, startB, lengthB) =>
    Math.max(0, Math.min(startA + lengthA, startB + lengthB) - Math.max(startA, startB));

function sameFace(a, b) {
    const common = shared(a.x, a.w, b.x, b.w) * shared(a.y, a.h, b.y, b.h);
    const [areaA, areaB] = [a.w * a.h, b.w * b.h];
    return common > 0.3 * (areaA + areaB - common) || common > 0.6 * Math.min(areaA, areaB);
}

export default function mergeBoxes(boxes) {
    const kept = [];
    for (const box of [...boxes].sort((a, b) => b.confidence - a.confidence || b.w - a.w)) {
        if (!kept.some((other) => sameFace(box, other))) {
            kept.push(box);
        }
    }
    return kept;
}
