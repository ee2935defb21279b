import clamp from 'lodash/clamp';
import files from '../files';
import { crop, renderToFile } from '../images/manipulate';

const FORMAT = { mimeType: 'image/jpeg', quality: 0.92 };
// No face fits in a picture thinner than this.
const THINNEST = 32;

// One axis of a crop, as [start, length] in whole pixels inside the copy.
function spanAround(middle, length, total) {
    const [start, end] = [-1, 1].map((way) =>
        clamp(Math.round(middle + (way * length) / 2), 0, total),
    );
    return [start, end - start];
}

// Makes a pass's picture for ML Kit. The manipulator can only crop inside a picture and turn it
// whole, so the file's edges differ from the pass's. Resolves with { file, x, y }, where x and y
// place the file's corner in the pass, or with null if the pass shows too little of the copy.
export default async function renderPass(copy, { centre, zoom, angle, width, height }) {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const turnedLength = (along, across) => along * Math.abs(cos) + across * Math.abs(sin);

    // The pass's centre in the copy, and the pass's pixels to one of the copy's.
    const { rect } = copy;
    const middleX = ((centre.x - rect.x) * copy.width) / rect.w;
    const middleY = ((centre.y - rect.y) * copy.height) / rect.h;
    const [zoomX, zoomY] = [(zoom * rect.w) / copy.width, (zoom * rect.h) / copy.height];

    const [x, w] = spanAround(middleX, turnedLength(width, height) / zoomX, copy.width);
    const [y, h] = spanAround(middleY, turnedLength(height, width) / zoomY, copy.height);
    const size = { width: Math.round(w * zoomX), height: Math.round(h * zoomY) };
    if (Math.min(size.width, size.height) < THINNEST) {
        return null;
    }
    const edit = (context) => {
        crop(context, { x, y, w, h });
        context.resize(size);
        if (angle) {
            context.rotate((-angle * 180) / Math.PI);
        }
    };
    const file = await renderToFile(files.uri(copy.name), edit, FORMAT);

    // How far the copy's edge has moved the crop's centre from the pass's.
    const [across, down] = [(x + w / 2 - middleX) * zoomX, (y + h / 2 - middleY) * zoomY];
    return {
        file,
        x: (width - turnedLength(size.width, size.height)) / 2 + across * cos + down * sin,
        y: (height - turnedLength(size.height, size.width)) / 2 - across * sin + down * cos,
    };
}
