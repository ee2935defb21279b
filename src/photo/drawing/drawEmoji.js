'worklet';
import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import EMOJI from '../../../assets/emoji/emoji.json';
import { centreOf, distance, rectAround, rectOf } from '../../editing/geometry';
import fillShape from './fillShape';
import { colourPaint, scoped, sizeOf, skRect } from './skia';

const FILL = '#FFE9A8';
const MOST_STRETCH = 1.4;

// Decoded once on each thread that draws. A worklet cannot change its module's variables.
function emojiImage(emoji) {
    globalThis.emojiImages = globalThis.emojiImages ?? {};
    const images = globalThis.emojiImages;
    images[emoji] =
        images[emoji] ?? Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(EMOJI[emoji].png));
    return images[emoji];
}

// Points `gap` apart along a line, from its start.
function spotsAlong(line, gap) {
    const spots = [line[0]];
    let due = gap;
    for (let i = 1; i < line.length; i++) {
        const a = line[i - 1];
        const b = line[i];
        const length = distance(a, b);
        for (; due <= length; due += gap) {
            const t = due / length;
            spots.push({ x: a.x + (b.x - a.x) * t, y: a.y + (b.y - a.y) * t });
        }
        due -= length;
    }
    return spots;
}

// Where the emoji go: a trail along a stroke, one in the middle of a box, and on a face one that is
// stretched a little to fill the ellipse.
function placesOn({ shape, bounds, line, strokeWidth }) {
    if (shape === 'stroke') {
        return spotsAlong(line, strokeWidth).map((spot) =>
            rectAround(spot, strokeWidth, strokeWidth),
        );
    }
    const longest = Math.min(bounds.w, bounds.h) * (shape === 'ellipse' ? MOST_STRETCH : 1);
    return [rectAround(centreOf(bounds), Math.min(bounds.w, longest), Math.min(bounds.h, longest))];
}

// An opaque fill over the whole region, with the emoji on top.
export default function drawEmoji(canvas, cover) {
    const image = emojiImage(cover.style.emoji);
    const whole = skRect(rectOf(sizeOf(image)));
    scoped((own) => fillShape(canvas, cover, own(colourPaint(FILL)), 0));
    for (const place of placesOn(cover)) {
        canvas.drawImageRectOptions(
            image,
            whole,
            skRect(place),
            FilterMode.Linear,
            MipmapMode.Nearest,
        );
    }
}
