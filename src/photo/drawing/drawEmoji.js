'worklet';
import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import EMOJI from '../../../assets/emoji/emoji.json';
import { centreOf, distance, rectAround, rectOf } from '../../editing/geometry';
import fillShape from './fillShape';
import { colourPaint, scoped, sizeOf, skRect } from './skia';

const FILL = '#FFE9A8';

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

// An opaque fill, with one emoji in its middle or a trail of them along a stroke.
export default function drawEmoji(canvas, cover) {
    const { bounds, line, style } = cover;
    const side = cover.strokeWidth ?? Math.min(bounds.w, bounds.h);
    const image = emojiImage(style.emoji);
    const whole = skRect(rectOf(sizeOf(image)));
    scoped((own) => fillShape(canvas, cover, own(colourPaint(FILL)), 0));
    for (const spot of line ? spotsAlong(line, side) : [centreOf(bounds)]) {
        const place = skRect(rectAround(spot, side, side));
        canvas.drawImageRectOptions(image, whole, place, FilterMode.Linear, MipmapMode.Nearest);
    }
}
