// One small photo of each kind that people have, for the phone's tests and the browser's alike.
// `make` resolves with { file, shown }: the file, and a plain PNG of what a viewer shows for it.
const sharp = require('sharp');
const { makeHeic } = require('./heic');
const { card, decode, differenceIn, withOrientation } = require('./photos');
const { leaksIn, withCameraTags } = require('./tags');

const plainCard = () => card().png().toBuffer();

// The card's left quarter is transparent, with green left under it.
async function holedCard() {
    const { data, width, height } = await decode(await plainCard());
    for (let pixel = 0; pixel < width * height; pixel++) {
        if (pixel % width < width / 4) {
            data.set([0, 255, 0, 0], pixel * 4);
        }
    }
    return sharp(data, { raw: { width, height, channels: 4 } })
        .png()
        .toBuffer();
}

const from = (makeShown, encode) => async () => {
    const shown = await makeShown();
    const file = await encode(sharp(shown), shown);
    return { shown, file: Buffer.isBuffer(file) ? file : await file.toBuffer() };
};

// For files that lose colours as they are made.
const asViewed = (encode) => async () => {
    const file = await encode(card()).toBuffer();
    return { file, shown: await sharp(file).png().toBuffer() };
};

const jpeg = (image) => image.jpeg({ quality: 98 });

const TURNED = [
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => ['jpeg', orientation]),
    ...[2, 5, 6, 7].map((orientation) => ['png', orientation]),
    ...[4, 8].map((orientation) => ['webp', orientation]),
].map(([format, orientation]) => [
    `${format} in EXIF orientation ${orientation}`,
    format === 'png' ? 'png' : 'jpeg',
    from(plainCard, (_, shown) => withOrientation(shown, orientation, format)),
]);

const HEICS = [
    ['HEIC', {}],
    ['HEIC turned once', { quarterTurns: 1 }],
    ['HEIC upside down', { quarterTurns: 2 }],
    ['HEIC mirrored', { mirror: true }],
    ['HEIC turned left and mirrored', { quarterTurns: 1, mirror: true }],
    ['HEIC turned and mirrored', { quarterTurns: 3, mirror: true }],
    ['HEIC with a Display P3 profile', { colours: 'p3', quarterTurns: 3 }],
].map(([name, options]) => [name, 'jpeg', () => makeHeic(options)]);

async function twoFrames(_, shown) {
    const black = await sharp(shown).linear(0, 0).png().toBuffer();
    return sharp([shown, black], { join: { animated: true } }).gif();
}

// A thumbnail in the tags, and after the end a second picture and a video's first box.
async function stuffed(image) {
    const plain = await jpeg(image).toBuffer();
    return Buffer.concat([withCameraTags(plain, plain), plain, Buffer.from('\0\0\0\x18ftypmp42')]);
}

const KINDS = [
    ...TURNED,
    ...HEICS,
    [
        'progressive JPEG',
        'jpeg',
        from(plainCard, (image) => image.jpeg({ quality: 98, progressive: true })),
    ],
    ['Display P3 JPEG', 'jpeg', from(plainCard, (image) => jpeg(image.withIccProfile('p3')))],
    ['Display P3 PNG', 'png', from(plainCard, (image) => image.withIccProfile('p3').png())],
    [
        'Display P3 WebP',
        'jpeg',
        from(plainCard, (image) => image.withIccProfile('p3').webp({ lossless: true })),
    ],
    ['grey JPEG', 'jpeg', asViewed((image) => jpeg(image.toColourspace('b-w')))],
    [
        'CMYK JPEG',
        'jpeg',
        asViewed((image) =>
            jpeg(image.modulate({ saturation: 0.4 }).toColourspace('cmyk').withIccProfile('cmyk')),
        ),
    ],
    ['JPEG with a thumbnail, a second picture and a video', 'jpeg', from(plainCard, stuffed)],
    ['PNG with tags', 'png', from(plainCard, (_, shown) => withCameraTags(shown))],
    ['PNG with transparency', 'png', from(holedCard, (_, shown) => shown)],
    ['palette PNG', 'png', from(holedCard, (image) => image.png({ palette: true }))],
    [
        'interlaced 16-bit PNG',
        'png',
        from(holedCard, (image) => image.toColourspace('rgb16').png({ progressive: true })),
    ],
    ['WebP with transparency', 'png', from(holedCard, (image) => image.webp({ lossless: true }))],
    ['AVIF', 'jpeg', from(plainCard, (image) => image.avif({ quality: 90, effort: 0 }))],
    [
        'AVIF with transparency',
        'png',
        from(holedCard, (image) => image.avif({ lossless: true, effort: 0 })),
    ],
    ['opaque animated GIF', 'jpeg', from(plainCard, twoFrames)],
    ['GIF with transparency', 'png', from(holedCard, (image) => image.gif())],
    [
        'single pixel',
        'png',
        from(
            () => card(1, 1).png().toBuffer(),
            (_, shown) => shown,
        ),
    ],
].map(([name, output, make]) => ({ name, output, make }));

// Colour engines disagree on CMYK by about 5 levels. A lost Display P3 profile comes to over 10.
const MOST_DIFFERENCE = 6;

// What is wrong with the export of a kind, saved with nothing hidden. Empty when all is well.
async function faultsOf(saved, { output }, shown) {
    const [actual, expected] = await Promise.all([decode(saved), decode(shown)]);
    const summary = ({ width, height }, format) => `${format} of ${width}×${height}`;
    if (summary(actual, actual.format) !== summary(expected, output)) {
        return [`${summary(actual, actual.format)}, not ${summary(expected, output)}`];
    }
    // No colour may survive under a transparent pixel.
    let wrongPixels = 0;
    for (let at = 0; at < expected.data.length; at += 4) {
        const isClear = expected.data[at + 3] === 0;
        expected.data.fill(0, at, isClear ? at + 4 : at);
        wrongPixels += isClear ? actual.data.readUInt32BE(at) !== 0 : actual.data[at + 3] !== 255;
    }
    const difference = differenceIn(actual, expected);
    return [
        ...(difference > MOST_DIFFERENCE ? [`${difference.toFixed(1)} levels off`] : []),
        ...(wrongPixels > 0 ? [`${wrongPixels} pixels with the wrong transparency`] : []),
        ...leaksIn(saved),
    ];
}

// Files that cannot be opened, with the cause that the message must name.
async function makeUnreadables() {
    const noise = sharp({
        create: {
            width: 256,
            height: 256,
            channels: 3,
            noise: { type: 'gaussian', mean: 128, sigma: 40 },
        },
    });
    const picture = await noise.png().toBuffer();
    const cut = (file) => file.subarray(0, Math.floor(file.length * 0.9));
    const as = (format) => sharp(picture).toFormat(format, { effort: 1 }).toBuffer();
    const huge = Buffer.from(picture);
    huge.writeUInt32BE(20000, 16);
    huge.writeUInt32BE(15000, 20);
    const damaged = await as('webp');
    damaged.fill(0, 20, 26);
    return [
        ['an empty file', Buffer.alloc(0), 'The file is empty'],
        ['text named as a photo', Buffer.from('Dear diary'), 'It is not a JPEG'],
        ['a truncated JPEG', cut(await as('jpeg')), 'The file is incomplete'],
        ['a truncated PNG', cut(picture), 'The file is incomplete'],
        ['a truncated WebP', cut(await as('webp')), 'The file is incomplete'],
        ['a truncated HEIC', cut((await makeHeic()).file), 'The file is incomplete'],
        ['a damaged WebP', damaged, 'This device could not decode the WEBP file'],
        ['a header of 300 MP', huge, 'It has 300 megapixels, and the limit is 250'],
    ].map(([name, file, cause]) => ({ name, file, message: `Couldn't read this photo. ${cause}` }));
}

// A photo with camera tags in each format that can hold them, all stored sideways.
async function makeTaggedPhotos() {
    const upright = await plainCard();
    const thumbnail = await jpeg(card()).toBuffer();
    const tagged = async (format) =>
        withCameraTags(await withOrientation(upright, 6, format), thumbnail);
    const tagsFrom = await tagged('jpeg');
    return {
        JPEG: tagsFrom,
        PNG: await tagged('png'),
        WebP: await tagged('webp'),
        HEIC: (await makeHeic({ quarterTurns: 3, tagsFrom })).file,
    };
}

module.exports = { faultsOf, KINDS, makeTaggedPhotos, makeUnreadables };
