import { Skia } from '@shopify/react-native-skia';
import { pixelFormat, scoped, sizeOf } from '../../src/api/skia';
import skiaPen from '../../src/api/skiaPen';
import { rectOf } from '../../src/editing/geometry';
import drawCovers from '../../src/photo/drawing/drawCovers';
import drawUndercoat from '../../src/photo/drawing/drawUndercoat';
import { drawWhole, paintImage } from '../../src/photo/drawing/pictures';

// An image whose pixel at (x, y) is `colourAt(x, y)`: premultiplied [r, g, b], with an optional alpha.
export function imageOf(size, colourAt) {
    const bytes = new Uint8Array(size.width * size.height * 4).fill(255);
    for (let y = 0; y < size.height; y++) {
        for (let x = 0; x < size.width; x++) {
            bytes.set(colourAt(x, y), (y * size.width + x) * 4);
        }
    }
    return Skia.Image.MakeImage(pixelFormat(size), Skia.Data.fromBytes(bytes), size.width * 4);
}

export function pixelsOf(image) {
    const size = sizeOf(image);
    const data = image.readPixels(0, 0, pixelFormat(size));
    const at = (x, y) => {
        const start = (y * size.width + x) * 4;
        return [data[start], data[start + 1], data[start + 2], data[start + 3]];
    };
    return { ...size, data, at };
}

// The pixels of an image with covers drawn on it as an export draws them.
export function covered(image, covers) {
    const size = sizeOf(image);
    const draw = (canvas) => {
        drawWhole(canvas, image, rectOf(size));
        drawUndercoat(skiaPen(canvas), covers);
        drawCovers(skiaPen(canvas), { ...size, image }, covers);
    };
    return scoped((own) => pixelsOf(own(paintImage(size, draw))));
}

export function pointsOf(size, isWanted) {
    const points = [];
    for (let y = 0; y < size.height; y++) {
        for (let x = 0; x < size.width; x++) {
            if (isWanted({ x: x + 0.5, y: y + 0.5 })) {
                points.push([x, y]);
            }
        }
    }
    return points;
}
