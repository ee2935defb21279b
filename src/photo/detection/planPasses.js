// Equal spans of at most `longest` that cover `total`, each sharing `overlap` with the next.
function split(total, longest, overlap) {
    const count = total <= longest ? 1 : Math.ceil((total - overlap) / (longest - overlap));
    const length = Math.ceil((total + overlap * (count - 1)) / count);
    const step = count === 1 ? 0 : (total - length) / (count - 1);
    return Array.from({ length: count }, (_, index) => [Math.round(index * step), length]);
}

export default function planPasses({ width, height }, levels) {
    return levels.flatMap(({ side, maxZoom, tile = Infinity, overlap = 0 }) => {
        const zoom = Math.min(maxZoom, side / Math.max(width, height));
        const spans = (total) => split(total, Math.floor(tile / zoom), Math.ceil(overlap / zoom));
        const zoomed = (length) => Math.max(1, Math.round(length * zoom));
        return spans(height).flatMap(([y, h]) =>
            spans(width).map(([x, w]) => ({
                area: { x, y, w, h },
                width: zoomed(w),
                height: zoomed(h),
            })),
        );
    });
}
