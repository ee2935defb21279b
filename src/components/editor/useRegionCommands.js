import useLatestCallback from 'use-latest-callback';
import feedback from '../../api/feedback';
import { addRegion, deleteRegion, findTarget, moveRegion } from '../../editing/edit';
import { distanceToRect, rectAround, rectOf } from '../../editing/geometry';
import { regionAt } from '../../editing/hitTest';
import { MIN_SIDE, placeOnPhoto, reshape } from '../../editing/regions';
import { strokeAlong } from '../../editing/strokes';
import { inkWidth } from '../../editing/touches';
import { stageCentre, toPhoto } from '../../editing/viewport';
import { nameOf, placeOf } from '../../editing/wording';

// A tap drops a square of this many points: a little more than the fingertip that hid the spot.
const DROPPED_SIDE = 64;

// The Editor's commands for manual regions.
export default function useRegionCommands({
    photo,
    camera,
    apply,
    brush,
    brushWidth,
    selected,
    select,
}) {
    // Returns the new region, or nothing when too little of it lies on the photo.
    function add(shape) {
        const placed = placeOnPhoto(shape, photo);
        if (placed) {
            const region = apply((edit) => addRegion(edit, placed)).regions.at(-1);
            feedback.announce(`Added ${nameOf(region)}`);
            return region;
        }
    }

    function drop(spot, view) {
        const side = Math.max(MIN_SIDE, DROPPED_SIDE / view.scale);
        const region = add(
            brush === 'stroke'
                ? strokeAlong([spot], inkWidth(brushWidth, view))
                : { kind: 'rect', bounds: rectAround(spot, side, side) },
        );
        select(region?.id ?? null);
    }

    const placeRegion = (region) => apply((edit) => moveRegion(edit, region));

    // Moves a region, or its right and bottom edges, by a distance in points.
    const nudgeRegion = useLatestCallback((id, { dx = 0, dy = 0, isResize }) => {
        const pixels = (points) =>
            Math.sign(points) * Math.ceil(Math.abs(points) / camera.view.scale);
        const grip = isResize ? { x: 1, y: 1 } : { x: 0, y: 0 };
        const region = placeOnPhoto(
            reshape(findTarget(photo.edit, id), grip, pixels(dx), pixels(dy)),
            photo,
        );
        if (region) {
            const { w, h } = region.bounds;
            placeRegion(region);
            feedback.announce(
                `${placeOf(region.bounds, photo)}, ${Math.round(w)} by ${Math.round(h)} pixels`,
            );
        }
    });

    const remove = useLatestCallback((id) => {
        feedback.announce(`Deleted ${nameOf(findTarget(photo.edit, id))}`);
        apply((edit) => deleteRegion(edit, id));
        select(null);
    });

    return {
        placeRegion,
        nudgeRegion,
        remove,

        addDraft: ({ bounds, line, strokeWidth }) => {
            add(line ? strokeAlong(line, strokeWidth) : { kind: 'rect', bounds });
            select(null);
        },

        addInView: () => drop(toPhoto(stageCentre(camera.stage), camera.view), camera.view),

        tapWithBrush(at, view) {
            const spot = toPhoto(at, view);
            const hit = regionAt(photo.edit.regions, at, view, selected?.id);
            if (hit || selected) {
                select(hit?.id ?? null);
            } else if (!distanceToRect(spot, rectOf(photo))) {
                drop(spot, view);
            }
        },
    };
}
