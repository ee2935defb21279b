// Runs every photo of a folder through the built app, and checks what it saves. See docs/files.md.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';
import { withBuiltApp } from '../tests/support/builtApp.js';
import { decode, differenceIn } from '../tests/support/photos.js';
import { leaksIn, readTags } from '../tests/support/tags.js';

const { values, positionals } = parseArgs({
    options: { out: { type: 'string' } },
    allowPositionals: true,
});
const [folder] = positionals;
if (!folder || !existsSync(folder)) {
    console.error('Usage: npm run check:photos -- <folder> [--out <folder for the exports>]');
    process.exit(2);
}

const expectedPath = join(folder, 'expected.json');
const expectations = existsSync(expectedPath) ? JSON.parse(readFileSync(expectedPath)) : {};
const names = readdirSync(folder).filter((name) =>
    /\.(jpe?g|png|hei[cf]|webp|avif|gif|bmp)$/i.test(name),
);

// Saves a photo with nothing hidden: once stripped, and once with its tags.
async function runThrough(app, path) {
    await app.pick(path);
    const failure = app.text(/^Couldn't read this photo/);
    const done = app.page.getByRole('button', { name: 'Done', disabled: false });
    await done.or(failure).first().waitFor();
    if (await failure.isVisible()) {
        throw new Error(await failure.textContent());
    }
    const hasNotice = await app.text(/50 (MP|megapixels)/).isVisible();
    if ((await app.faces().count()) > 0) {
        await app.press('All off');
    }
    const stripped = await app.save();
    await app.page.getByRole('switch', { name: 'Remove location & metadata' }).tap();
    const tagged = await app.download('Save to Photos');
    await app.press('Finish');
    return { stripped, tagged, hasNotice };
}

// sharp cannot decode HEIC. libheif's whole-picture decoder can, up to about 50 MP, without its profile.
async function wholeHeic(path) {
    const [picture] = new libheif.HeifDecoder().decode(readFileSync(path));
    const raw = { width: picture.get_width(), height: picture.get_height(), channels: 4 };
    if (raw.width * raw.height > 50e6) {
        return null;
    }
    const data = Buffer.alloc(raw.width * raw.height * 4);
    await new Promise((resolve) => picture.display({ data }, resolve));
    return sharp(data, { raw });
}

// What another decoder makes of the source, at the export's size, or null if none can read it.
async function asOthersSeeIt(path, { width, height }) {
    const opened = sharp(path, { autoOrient: true, limitInputPixels: false });
    const { compression } = await opened.metadata().catch(() => ({}));
    const source = compression === 'hevc' ? await wholeHeic(path) : opened;
    const plain = source?.resize(width, height, { fit: 'fill' }).png({ compressionLevel: 0 });
    return plain?.toBuffer().then(decode, () => null);
}

function sizeFaults({ width, height }, expected, hasNotice) {
    const scale = Math.min(1, Math.sqrt(50e6 / (expected.width * expected.height)));
    const slack = scale < 1 ? 2 : 0;
    const isOff = (side, wanted) => Math.abs(side - wanted * scale) > slack;
    return [
        (isOff(width, expected.width) || isOff(height, expected.height)) && 'wrong size',
        scale < 1 && !hasNotice && 'no notice of the downscale',
    ];
}

// A PNG may state a gamma in place of a profile. Viewers apply it, and sharp does not.
function applyGamma({ data }, tags) {
    const gamma = tags['PNG:Gamma'];
    if (gamma && !('PNG:ProfileName' in tags || 'PNG:SRGBRendering' in tags)) {
        const corrected = (value) => Math.round(255 * (value / 255) ** (gamma / 2.2));
        data.set(data.map((value, at) => (at % 4 === 3 ? value : corrected(value))));
    }
}

async function pixelFaults(path, saved) {
    const source = await asOthersSeeIt(path, saved);
    if (!source) {
        return [];
    }
    applyGamma(source, readTags(readFileSync(path)));
    const isAlphaOff = (value, at) => at % 4 === 3 && Math.abs(value - saved.data[at]) > 1;
    const alphaFault = source.data.some(isAlphaOff) && 'transparency changed';
    // Colours are compared as they would show on black.
    for (const { data } of [source, saved]) {
        for (let at = 0; at < data.length; at++) {
            data[at] = at % 4 === 3 ? data[at] : (data[at] * data[at | 3]) / 255;
        }
    }
    const levels = differenceIn(saved, source);
    return [alphaFault, levels > 5 && `colours ${levels.toFixed(1)} levels off`];
}

async function check(app, name) {
    const path = join(folder, name);
    const expected = expectations[name] ?? {};
    const { stripped, tagged, hasNotice } = await runThrough(app, path);
    const saved = await decode(stripped);
    if (values.out) {
        mkdirSync(values.out, { recursive: true });
        writeFileSync(join(values.out, `${name}.${saved.format}`), stripped);
    }
    const faults = [
        ...(expected.width ? sizeFaults(saved, expected, hasNotice) : []),
        expected.output && expected.output !== saved.format && 'wrong format',
        expected.gps && !('GPS:GPSLatitude' in readTags(tagged)) && 'GPS not kept when asked',
        ...(await pixelFaults(path, saved)),
        ...leaksIn(stripped),
        ...leaksIn(tagged, { keepsTags: true }),
    ];
    return [`${saved.format} ${saved.width}×${saved.height}`, faults.filter(Boolean)];
}

let passed = 0;
await withBuiltApp(async (app) => {
    for (const name of names) {
        const [summary, faults] = await check(app, name).catch(async (error) => {
            await app.page.goto(new URL('/', app.page.url()).href);
            return ['', [error.message]];
        });
        passed += faults.length === 0 ? 1 : 0;
        console.log(faults.length ? 'FAIL' : 'ok  ', name, summary, faults.join('; '));
    }
});
console.log(`${passed} of ${names.length} photos passed`);
process.exitCode = passed > 0 && passed === names.length ? 0 : 1;
