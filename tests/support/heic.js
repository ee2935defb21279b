// Builds small HEIC files as phones lay them out: a grid of tiles, cropped, then turned and mirrored.
// No npm package encodes HEVC, so the card's four colours are kept here as coded 64 px tiles.
const sharp = require('sharp');
const { card } = require('./photos');

const DECODER_SETTINGS =
    'AQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQArQgEBA3AAAAMAkAAAAwAAAwAeoCCBBZbqSSmubgQEDAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQA==';
const TILES = {
    srgb: [
        'AAAAGigBrwY4Wvz9N/Y43//+tEfof6fH6q8QmP1+',
        'AAAAGSgBrwY4Wvz9N6o3//+9nP//3KfqrxCY/X4=',
        'AAAAGigBrwY4Wvz9N/mGB/kf4PR//+vwqq8QmP1+',
        'AAAAGygBrwY4Wvz7V/qmT///5VUfoftHEqvEJj9fgA==',
    ],
    p3: [
        'AAAAGigBrwY4Wvz9N/OXv//+qRvof47OKrxCY/X4',
        'AAAAGigBrwY4Wvz7V+Ngf//7rR///HQqq8QmP1+A',
        'AAAAGigBrwY4Wvz9N/luH/kf3YR//+mTiq8QmP1+',
        'AAAAGigBrwY4Wvz7V/ruB///2sc+h+mTiq8QmP1+',
    ],
};
const [TILE, WIDTH, HEIGHT] = [64, 120, 100];
const [GRID_ID, EXIF_ID] = [5, 6];

const bytesOf = (part) =>
    typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part);
const join = (parts) => Buffer.concat(parts.map(bytesOf));
const short = (value) => [value >> 8, value & 255];
const long = (value) => [...short(value >>> 16), ...short(value & 0xffff)];
const box = (type, ...parts) => join([long(join(parts).length + 8), type, ...parts]);
const fullBox = (type, version, ...parts) => box(type, [version, 0, 0, 0], ...parts);

function describe(items, gridProperties, dataStart) {
    const size = (width, height) => fullBox('ispe', 0, long(width), long(height));
    const properties = [
        box('hvcC', Buffer.from(DECODER_SETTINGS, 'base64')),
        size(TILE, TILE),
        size(WIDTH, HEIGHT),
        ...gridProperties,
    ];
    const ofGrid = [3, ...gridProperties.map((_, index) => 0x84 + index)];
    let offset = dataStart;
    const places = items.map(({ data }, index) => {
        offset += data.length;
        return join([
            short(index + 1),
            short(0),
            short(1),
            long(offset - data.length),
            long(data.length),
        ]);
    });
    const names = items.map(({ type }, index) =>
        box('infe', [2, 0, 0, type === 'grid' ? 0 : 1], short(index + 1), short(0), type, [0]),
    );
    const tileIds = [1, 2, 3, 4].map(short);
    const references = [box('dimg', short(GRID_ID), short(4), ...tileIds)];
    if (items.length === EXIF_ID) {
        references.push(box('cdsc', short(EXIF_ID), short(1), short(GRID_ID)));
    }
    const uses = [
        ...tileIds.map((id) => [...id, 2, 0x81, 2]),
        [...short(GRID_ID), ofGrid.length, ...ofGrid],
    ];
    return fullBox(
        'meta',
        0,
        fullBox('hdlr', 0, long(0), 'pict', Buffer.alloc(13)),
        fullBox('pitm', 0, short(GRID_ID)),
        fullBox('iloc', 0, [0x44, 0], short(items.length), ...places),
        fullBox('iinf', 0, short(items.length), ...names),
        fullBox('iref', 0, ...references),
        box('iprp', box('ipco', ...properties), fullBox('ipma', 0, long(uses.length), ...uses)),
    );
}

// Resolves with the file, and with a PNG of what it shows. `colours` is 'srgb', 'p3' (by profile) or
// 'p3-nclx'; `quarterTurns` go anticlockwise; `tagsFrom` is a JPEG whose EXIF block is taken.
async function makeHeic({ colours = 'srgb', quarterTurns = 0, mirror = false, tagsFrom } = {}) {
    const items = TILES[colours === 'srgb' ? 'srgb' : 'p3'].map((tile) => ({
        type: 'hvc1',
        data: Buffer.from(tile, 'base64'),
    }));
    items.push({ type: 'grid', data: join([[0, 0, 1, 1], short(WIDTH), short(HEIGHT)]) });
    if (tagsFrom) {
        items.push({
            type: 'Exif',
            data: join([long(6), (await sharp(tagsFrom).metadata()).exif]),
        });
    }
    const { icc } = await sharp(await card().withIccProfile('p3').png().toBuffer()).metadata();
    const primaries = short(colours === 'p3-nclx' ? 12 : 1);
    const properties = [
        colours === 'p3'
            ? box('colr', 'prof', icc)
            : box('colr', 'nclx', primaries, short(13), short(6), [0x80]),
        box('irot', [quarterTurns]),
        ...(mirror ? [box('imir', [1])] : []),
    ];
    const head = (dataStart) =>
        join([box('ftyp', 'heic', long(0), 'mif1heic'), describe(items, properties, dataStart)]);
    const file = join([head(head(0).length + 8), box('mdat', ...items.map(({ data }) => data))]);

    let shown = card(2 * TILE, 2 * TILE).extract({ left: 0, top: 0, width: WIDTH, height: HEIGHT });
    for (const step of [
        (image) => image.rotate(-90 * quarterTurns),
        (image) => image.flop(mirror),
    ]) {
        shown = step(sharp(await shown.png().toBuffer()));
    }
    return { file, shown: await shown.png().toBuffer() };
}

module.exports = { makeHeic };
