// The pen of skiaPen.js on a browser's own canvas, which fills with a picture ten times as fast as
// Skia's WebAssembly build. An ink's image is an ImageData here.
import memoize from 'lodash/memoize';
import { makeContext } from './canvas';

// A pattern cannot repeat its edge. A tile of four mirror images comes to the same for the pixel or
// two by which an outline overhangs its image, and is as opaque everywhere.
function mirroredTile(image) {
    const { width, height } = image;
    const tile = makeContext({ width: 2 * width, height: 2 * height });
    tile.putImageData(image, 0, 0);
    tile.setTransform(-1, 0, 0, 1, 2 * width, 0);
    tile.drawImage(tile.canvas, 0, 0);
    tile.setTransform(1, 0, 0, -1, 0, 2 * height);
    tile.drawImage(tile.canvas, 0, 0);
    return tile.canvas;
}

export default function canvasPen(context) {
    const patternOf = memoize((image) => context.createPattern(mirroredTile(image), 'repeat'));
    context.lineCap = context.lineJoin = 'round';

    function styleFor({ colour, image, area, isSmooth }) {
        if (!image) {
            return colour;
        }
        const pattern = patternOf(image);
        pattern.setTransform({
            a: area.w / image.width,
            d: area.h / image.height,
            e: area.x,
            f: area.y,
        });
        context.imageSmoothingEnabled = isSmooth;
        // The better filter is needed only to shrink, and takes twice as long.
        context.imageSmoothingQuality = area.w < image.width ? 'medium' : 'low';
        return pattern;
    }

    function fillOval({ x, y, w, h }) {
        context.beginPath();
        context.ellipse(x + w / 2, y + h / 2, w / 2, h / 2, 0, 0, 2 * Math.PI);
        context.fill();
    }

    return ({ rect, oval, line, width }, ink) => {
        context.fillStyle = context.strokeStyle = styleFor(ink);
        if (rect) {
            context.fillRect(rect.x, rect.y, rect.w, rect.h);
        } else if (oval) {
            fillOval(oval);
        } else {
            context.lineWidth = width;
            context.beginPath();
            line.forEach(({ x, y }) => context.lineTo(x, y));
            context.stroke();
        }
    };
}
