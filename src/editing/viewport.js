'worklet';
import { centreOf, clamp, distance, distanceToRect, midpoint, rectOf } from './geometry';

// A view is { scale, x, y }: a source pixel p is on screen at p × scale + (x, y), in points.
// A stage is { width, height, photo }: the room on screen, and the photo's size.

// At the closest, a source pixel is this many points wide, and at least this many times its fit.
const CLOSEST_SCALE = 6;
const LEAST_ZOOM_RANGE = 10;

// A photo that is more than this many times as long as it is wide is too thin to read when whole.
const LONG_RATIO = 3;

const DOUBLE_TAP_ZOOM = 2.5;

export function toPhoto(point, view) {
    return { x: (point.x - view.x) / view.scale, y: (point.y - view.y) / view.scale };
}

export function toScreen(point, view) {
    return { x: point.x * view.scale + view.x, y: point.y * view.scale + view.y };
}

export function rectToScreen(rect, view) {
    return { ...toScreen(rect, view), w: rect.w * view.scale, h: rect.h * view.scale };
}

// The part of the photo's plane that the stage shows.
export function visibleRect(view, stage) {
    const corner = toPhoto({ x: 0, y: 0 }, view);
    return { ...corner, w: stage.width / view.scale, h: stage.height / view.scale };
}

export function fitView({ width, height, photo }) {
    const scale = Math.min(width / photo.width, height / photo.height);
    return { scale, x: (width - photo.width * scale) / 2, y: (height - photo.height * scale) / 2 };
}

export function isZoomed(view, stage) {
    return view.scale > fitView(stage).scale * 1.001;
}

export function closestScale(stage) {
    return Math.max(CLOSEST_SCALE, fitView(stage).scale * LEAST_ZOOM_RANGE);
}

export function isLong({ width, height }) {
    return Math.max(width / height, height / width) > LONG_RATIO;
}

// The whole photo, or the start of a long one with its short side filling the stage.
export function openingView(stage) {
    const { width, height, photo } = stage;
    const scale = Math.max(width / photo.width, height / photo.height);
    return isLong(photo) && scale <= closestScale(stage) ? { scale, x: 0, y: 0 } : fitView(stage);
}

// The view nearest to showing the source point `anchor` at the screen point `at`. The photo always
// reaches the stage's centre, and settles into its fit as the zoom nears 1. A long photo keeps
// filling the stage, so it scrolls straight and stops at its ends.
function viewWith(anchor, at, wantedScale, stage) {
    const fit = fitView(stage);
    const scale = clamp(wantedScale, fit.scale, closestScale(stage));
    const place = (wanted, side, room) => {
        if (isLong(stage.photo) && side * scale > room - 1e-6) {
            return clamp(wanted, room - side * scale, 0);
        }
        const reach = (side * fit.scale * Math.max(0, 2 - scale / fit.scale)) / 2;
        return clamp(wanted, room / 2 + reach - side * scale, room / 2 - reach);
    };
    return {
        scale,
        x: place(at.x - anchor.x * scale, stage.photo.width, stage.width),
        y: place(at.y - anchor.y * scale, stage.photo.height, stage.height),
    };
}

// Carries the photo from the screen point `from` to `to`, zooming by `factor` about it.
export function moveView(view, from, to, factor, stage) {
    return viewWith(toPhoto(from, view), to, view.scale * factor, stage);
}

// Follows two fingers, given as [a, b], from where they were to where they are.
export function pinchView(view, from, to, stage) {
    const factor = distance(to[0], to[1]) / Math.max(1, distance(from[0], from[1]));
    return moveView(view, midpoint(from[0], from[1]), midpoint(to[0], to[1]), factor, stage);
}

export function stageCentre(stage) {
    return { x: stage.width / 2, y: stage.height / 2 };
}

// Shows a face or region close up, with some of its surroundings.
export function focusView(bounds, stage) {
    const scale = 0.4 * Math.min(stage.width / bounds.w, stage.height / bounds.h);
    return viewWith(centreOf(bounds), stageCentre(stage), Math.min(scale, CLOSEST_SCALE), stage);
}

// Pans to the first of these places, unless one of them is in view already.
export function revealView(view, places, stage) {
    const centres = places.map(centreOf);
    const isOutside = (centre) => distanceToRect(toScreen(centre, view), rectOf(stage)) > 0;
    return centres.length && centres.every(isOutside)
        ? viewWith(centres[0], stageCentre(stage), view.scale, stage)
        : view;
}

// A double tap zooms in about its point, and from close up goes back out.
export function doubleTapView(view, at, stage) {
    const zoom = view.scale / openingView(stage).scale;
    return moveView(view, at, at, zoom > 2 ? 1 / zoom : DOUBLE_TAP_ZOOM, stage);
}

// Keeps the same subject in the middle when the stage changes size.
export function refitView(view, oldStage, stage) {
    if (!isZoomed(view, oldStage)) {
        return fitView(stage);
    }
    return viewWith(toPhoto(stageCentre(oldStage), view), stageCentre(stage), view.scale, stage);
}
