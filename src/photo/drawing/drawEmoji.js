'worklet';
import { Skia } from '@shopify/react-native-skia';
import EMOJI from '../../../assets/emoji/emoji.json';
import { centreOf, distance, rectAround } from '../../editing/geometry';
import outlineOf from './outlineOf';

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

// An opaque fill over the whole region, with emoji on top: a trail along a stroke, one in the middle
// of a box, and on a face one that fills the ellipse and is cut by it.
export default function drawEmoji(pen, cover) {
    const { shape, bounds, line, strokeWidth } = cover;
    const image = emojiImage(cover.style.emoji);
    const stamp = (centre, side, outline) => {
        const area = rectAround(centre, side, side);
        pen(outline ?? { rect: area }, { image, area, isSmooth: true });
    };
    pen(outlineOf(cover), { colour: FILL });
    if (shape === 'stroke') {
        spotsAlong(line, strokeWidth).forEach((spot) => stamp(spot, strokeWidth));
    } else if (shape === 'rect') {
        stamp(centreOf(bounds), Math.min(bounds.w, bounds.h));
    } else {
        stamp(centreOf(bounds), Math.max(bounds.w, bounds.h), outlineOf(cover));
    }
}
