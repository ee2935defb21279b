'worklet';
import { Skia } from '@shopify/react-native-skia';
import EMOJI from '../../../assets/emoji/emoji.json';
import { emojiSquaresOf } from '../../editing/shapes';
import { boxOutline, fillOutlines } from './paths';

// Decoded once on each thread that draws. A worklet cannot change its module's variables.
function emojiImage(emoji) {
    globalThis.emojiImages = globalThis.emojiImages ?? {};
    const images = globalThis.emojiImages;
    images[emoji] =
        images[emoji] ?? Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(EMOJI[emoji].png));
    return images[emoji];
}

// Draws a cover's pictures, whole. It is the blur beneath them that hides the subject.
export default function drawEmoji(pen, cover) {
    const image = emojiImage(cover.style.emoji);
    const { angle } = cover;
    for (const area of emojiSquaresOf(cover)) {
        fillOutlines(pen, [boxOutline(area, angle)], { image, area, angle, isSmooth: true });
    }
}
