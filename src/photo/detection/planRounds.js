import uniqBy from 'lodash/uniqBy';
import { PREVIEW_SIDE } from '../files/limits';
import { copiesAt, previewOf, scaleOf } from './copies';
import { levelKeyOf } from './passes';

// The side of a square with the area of a 4:3 photo's preview.
const USUAL_PREVIEW_SIZE = PREVIEW_SIDE * Math.sqrt(3 / 4);
// A photo is long when its preview is less than this share as sharp as that: from about 3:1.
const LONG_BELOW = 0.7;
// Sections overlap by the largest face that they alone may have to find.
const LONG_OVERLAP = 320;
const FINE_OVERLAP = 96;
// A finer level is not worth its time unless it enlarges this much more than the one before.
const LEAST_GAIN = 1.3;

const distinct = (levels) => uniqBy(levels, levelKeyOf);

export const finestZoomOf = (round) => Math.max(...round.levels.map(({ zoom }) => zoom));

// The rounds of a search, coarsest first, as { copies, levels, isOptional }.
//
// A detector's level, { size, degrees, mirrored }, shows it the photo with the area of a square of
// side `size`, and turned so that a face tilted by `degrees` clockwise stands upright. Here the size
// becomes a `zoom`: the detector's pixels to one source pixel. A level may also be `grey`, name a
// `network` with its `lane` and `tile`, and give its votes a `weight` below 1.
export default function planRounds(photo, detector) {
    const photoSize = Math.sqrt(photo.width * photo.height);
    const levelOf = ({ size, degrees = 0, ...rest }) => ({
        zoom: Math.min(detector.maxZoom, size / photoSize),
        angle: (degrees * Math.PI) / 180,
        ...rest,
    });
    const levels = distinct(detector.levelsFor(photoSize).map(levelOf));

    const preview = previewOf(photo);
    const usualScale = Math.min(1, USUAL_PREVIEW_SIZE / photoSize);
    const isLong = scaleOf(preview) < LONG_BELOW * usualScale;

    // A long photo's preview is a blurred sliver. The levels that would enlarge it see it as it is,
    // and are run in full on the first sections.
    const previewZoom = isLong ? scaleOf(preview) : Infinity;
    const capped = levels.map((level) => ({ ...level, zoom: Math.min(level.zoom, previewZoom) }));
    const rounds = [{ copies: [preview], levels: distinct(capped), isOptional: false }];

    detector.finerLevels.map(levelOf).forEach((finer, index) => {
        const postponed = index === 0 ? levels.filter(({ zoom }) => zoom > previewZoom) : [];
        const isOptional = postponed.length === 0;
        if (!isOptional || finer.zoom >= LEAST_GAIN * finestZoomOf(rounds.at(-1))) {
            const scale = Math.min(1, usualScale * 2 ** (index + 1));
            const copies = copiesAt(photo, scale, isOptional ? FINE_OVERLAP : LONG_OVERLAP);
            rounds.push({ copies, levels: distinct([...postponed, finer]), isOptional });
        }
    });
    return rounds;
}
