import uniqBy from 'lodash/uniqBy';

// Equal spans of at most `longest` that cover `total`, each sharing `overlap` with the next.
function split(total, longest, overlap) {
    const count = total <= longest ? 1 : Math.ceil((total - overlap) / (longest - overlap));
    const length = Math.ceil((total + overlap * (count - 1)) / count);
    const step = count === 1 ? 0 : (total - length) / (count - 1);
    return Array.from({ length: count }, (_, index) => [Math.round(index * step), length]);
}

// Turns a detector's levels into passes over the preview.
//
// A level shows the detector the preview with the area of a square of side `size`, so that a
// panorama costs what any photo does, but enlarged no more than `maxZoom`. It may be cut into
// tiles of at most `tile` px that share `overlap` px.
//
// A pass is an `area` of the preview, scaled to `width` and `height`, perhaps `mirrored`, and
// then given `turns` quarter turns clockwise.
export default function planPasses(preview, levels) {
    const zoomed = levels.map(({ size, maxZoom, turns = 0, mirrored = false, ...tiling }) => {
        const zoom = Math.min(maxZoom, size / Math.sqrt(preview.width * preview.height));
        return { zoom, turns, mirrored, ...tiling };
    });
    const distinct = uniqBy(zoomed, ({ zoom, turns, mirrored }) => `${zoom} ${turns} ${mirrored}`);

    return distinct.flatMap(({ zoom, turns, mirrored, tile = Infinity, overlap = 0 }, level) => {
        const spans = (total) => split(total, Math.floor(tile / zoom), Math.ceil(overlap / zoom));
        const scaled = (length) => Math.max(1, Math.round(length * zoom));
        return spans(preview.height).flatMap(([y, h]) =>
            spans(preview.width).map(([x, w]) => ({
                level,
                area: { x, y, w, h },
                width: scaled(w),
                height: scaled(h),
                turns,
                mirrored,
            })),
        );
    });
}
