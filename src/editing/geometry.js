'worklet';
// Points are { x, y }, rectangles { x, y, w, h } and sizes { width, height }.
// Files that start with 'worklet' also run on the UI thread: define a function before its callers.

export function clamp(value, low, high) {
    return Math.min(Math.max(value, low), high);
}

export function distance(a, b) {
    return Math.hypot(a.x - b.x, a.y - b.y);
}

export function midpoint(a, b) {
    return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

// Turns a point clockwise about `centre`, by `angle` radians.
export function turnPoint(point, centre, angle) {
    if (!angle) {
        return point;
    }
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    const x = point.x - centre.x;
    const y = point.y - centre.y;
    return { x: centre.x + x * cos - y * sin, y: centre.y + x * sin + y * cos };
}

export function distanceToSegment(point, a, b) {
    const dx = b.x - a.x;
    const dy = b.y - a.y;
    const along = ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
    const t = clamp(along, 0, 1);
    return distance(point, { x: a.x + t * dx, y: a.y + t * dy });
}

export function distanceToRect(point, rect) {
    return distance(point, {
        x: clamp(point.x, rect.x, rect.x + rect.w),
        y: clamp(point.y, rect.y, rect.y + rect.h),
    });
}

export function rectOf(size) {
    return { x: 0, y: 0, w: size.width, h: size.height };
}

export function centreOf(rect) {
    return { x: rect.x + rect.w / 2, y: rect.y + rect.h / 2 };
}

export function shorterSide(rect) {
    return Math.min(rect.w, rect.h);
}

export function rectAround(centre, w, h) {
    return { x: centre.x - w / 2, y: centre.y - h / 2, w, h };
}

// The corners of a rectangle that is turned about its centre, clockwise from the top left.
export function cornersOf(rect, angle) {
    const { x, y, w, h } = rect;
    const centre = centreOf(rect);
    return [
        { x, y },
        { x: x + w, y },
        { x: x + w, y: y + h },
        { x, y: y + h },
    ].map((corner) => turnPoint(corner, centre, angle));
}

export function boundsOf(points) {
    let left = Infinity;
    let top = Infinity;
    let right = -Infinity;
    let bottom = -Infinity;
    for (const { x, y } of points) {
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x);
        bottom = Math.max(bottom, y);
    }
    return { x: left, y: top, w: right - left, h: bottom - top };
}

export function inflate(rect, by) {
    return { x: rect.x - by, y: rect.y - by, w: rect.w + 2 * by, h: rect.h + 2 * by };
}

// Grows a rectangle about its centre until both sides are at least `side`.
export function atLeast(rect, side) {
    return rectAround(centreOf(rect), Math.max(rect.w, side), Math.max(rect.h, side));
}

export function overlaps(a, b) {
    return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
}

// The part that two rectangles share, or null.
export function intersect(a, b) {
    if (!overlaps(a, b)) {
        return null;
    }
    const x = Math.max(a.x, b.x);
    const y = Math.max(a.y, b.y);
    return { x, y, w: Math.min(a.x + a.w, b.x + b.w) - x, h: Math.min(a.y + a.h, b.y + b.h) - y };
}

export function union(rects) {
    return boundsOf(rects.flatMap((rect) => [rect, { x: rect.x + rect.w, y: rect.y + rect.h }]));
}

// Moves each edge to the nearest pixel boundary.
export function roundEdges(rect) {
    const x = Math.round(rect.x);
    const y = Math.round(rect.y);
    return { x, y, w: Math.round(rect.x + rect.w) - x, h: Math.round(rect.y + rect.h) - y };
}

// Moves each edge outwards to a pixel boundary.
export function roundOut(rect) {
    const x = Math.floor(rect.x);
    const y = Math.floor(rect.y);
    return { x, y, w: Math.ceil(rect.x + rect.w) - x, h: Math.ceil(rect.y + rect.h) - y };
}
