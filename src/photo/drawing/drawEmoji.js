'worklet';
import { Skia } from '@shopify/react-native-skia';
import EMOJI from '../../../assets/emoji/emoji.json';
import { boxOutline, fillOutlines } from './paths';

// Decoded once on each thread that draws. A worklet cannot change its module's variables.
function emojiImage(emoji) {
    globalThis.emojiImages = globalThis.emojiImages ?? {};
    const images = globalThis.emojiImages;
    images[emoji] =
        images[emoji] ?? Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(EMOJI[emoji].png));
    return images[emoji];
}

// Draws a patch's pictures, whole. It is the blur beneath them that hides the subject.
export default function drawEmoji(pen, { covers, squares }) {
    const { angle, style } = covers[0];
    const image = emojiImage(style.emoji);
    for (const area of squares) {
        fillOutlines(pen, [boxOutline(area, angle)], { image, area, angle, isSmooth: true });
    }
}
