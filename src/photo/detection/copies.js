// A copy is a picture file of at most 1,600 px that a detector reads: { name, rect, width, height }.
// It shows `rect` of the photo, which is in source pixels. The preview is the copy of the whole
// photo, and a section is a sharper copy of a part.
import { rectOf } from '../../editing/geometry';
import { PREVIEW_SIDE } from '../files/limits';
import split from './split';

export const previewOf = (photo) => ({ ...photo.preview, rect: rectOf(photo) });

export const scaleOf = ({ rect, width, height }) =>
    Math.max(width, height) / Math.max(rect.w, rect.h);

// It has no name until `withSections` cuts it.
export function sectionOf(rect, scale) {
    const scaled = (length) => Math.max(1, Math.round(length * scale));
    return { rect, width: scaled(rect.w), height: scaled(rect.h) };
}

// Copies that show the whole photo at `scale`. Neighbours share `overlap` of their own pixels.
export function copiesAt(photo, scale, overlap) {
    if (scale <= scaleOf(previewOf(photo))) {
        return [previewOf(photo)];
    }
    const spans = (total) =>
        split(total, Math.floor(PREVIEW_SIDE / scale), Math.ceil(overlap / scale));
    return spans(photo.height).flatMap(([y, h]) =>
        spans(photo.width).map(([x, w]) => sectionOf({ x, y, w, h }, scale)),
    );
}
