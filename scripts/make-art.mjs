// Draws the app's icons and renders its emoji. The results are committed under assets/.
import { mkdirSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

// The mark: a head and shoulders, with the face in blocks.
const SHADES = ['#FFFFFF', '#94FEEC', '#C9FFF5', '#5FD9C6'];
const BLOCKS = ['0201', '1320', '2013', '0132', '1201'];
const blocks = BLOCKS.flatMap((row, y) =>
    [...row].map(
        (shade, x) =>
            `<rect x="${376 + x * 68}" y="${255 + y * 68}" width="69" height="69" fill="${SHADES[shade]}"/>`,
    ),
).join('');
const mark = `
    <clipPath id="head"><ellipse cx="512" cy="425" rx="136" ry="170"/></clipPath>
    <g clip-path="url(#head)">${blocks}</g>
    <path d="M322 750c0-85 85-128 190-128s190 43 190 128z" fill="#FFFFFF"/>`;
const ground = `
    <rect width="1024" height="1024" fill="#E41366"/>
    <path d="M0 1024V960L1024 700V1024z" fill="#B80D51"/>`;

const icon = (body, file) =>
    sharp(Buffer.from(`<svg viewBox="0 0 1024 1024" width="1024" height="1024">${body}</svg>`))
        .png({ palette: true })
        .toFile(`assets/icons/${file}`);

await icon(mark, 'mark.png');
await icon(`${ground}<g transform="translate(-230 -215) scale(1.45)">${mark}</g>`, 'icon.png');

// Emoji are inlined, so that drawing one never waits for a file.
const EMOJI = {
    '🙂': 'slightly-smiling-face',
    '😎': 'smiling-face-with-sunglasses',
    '😂': 'face-with-tears-of-joy',
    '😍': 'smiling-face-with-heart-eyes',
    '🤔': 'thinking-face',
    '🤡': 'clown-face',
    '🐱': 'cat-face',
    '🐶': 'dog-face',
    '🐼': 'panda',
    '🙈': 'see-no-evil-monkey',
    '👽': 'alien',
    '⭐': 'star',
};

const images = {};
for (const [emoji, name] of Object.entries(EMOJI)) {
    const svg = `node_modules/fluentui-emoji/icons/flat/${name}.svg`;
    const trimmed = await sharp(svg, { density: 1600 }).trim().toBuffer();
    const square = sharp(trimmed).resize(512, 512, { fit: 'contain', background: '#0000' });
    const png = await square.png({ palette: true }).toBuffer();
    images[emoji] = { name: name.replaceAll('-', ' '), png: png.toString('base64') };
}
mkdirSync('assets/emoji', { recursive: true });
writeFileSync('assets/emoji/emoji.json', `${JSON.stringify(images, null, 4)}\n`);
