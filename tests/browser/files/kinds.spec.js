const sharp = require('sharp');
const { makeHeic } = require('../../support/heic');
const { faultsOf, KINDS, makeTaggedPhotos, makeUnreadables } = require('../../support/kinds');
const { card, decode } = require('../../support/photos');
const { KEPT_TAGS, leaksIn, readTags } = require('../../support/tags');
const { expect, test } = require('../driver');

// The driver names every file .jpg, so each of these also shows that the type comes from the bytes.
async function saveAsIs(app, file) {
    await app.open(file);
    const saved = await app.save();
    await app.press('Finish');
    return saved;
}

const NUMBERED_P3 = {
    name: 'HEIC that names Display P3 without a profile',
    output: 'jpeg',
    make: () => makeHeic({ colours: 'p3-nclx' }),
};

test('every kind of photo is saved upright, whole, in its colours and clean', async ({ app }) => {
    test.slow();
    for (const kind of [...KINDS, NUMBERED_P3]) {
        const { file, shown } = await kind.make();
        expect.soft(await faultsOf(await saveAsIs(app, file), kind, shown), kind.name).toEqual([]);
    }
});

test('with stripping off, date, camera and GPS are kept, and no second picture', async ({
    app,
}) => {
    for (const file of Object.values(await makeTaggedPhotos())) {
        await app.open(file);
        await app.press('Done');
        await app.page.getByRole('switch', { name: 'Remove location & metadata' }).tap();
        const saved = await app.download('Save to Photos');
        expect(readTags(saved)).toMatchObject({ ...KEPT_TAGS, 'IFD0:Orientation': 1 });
        expect(leaksIn(saved, { keepsTags: true })).toEqual([]);
        await app.press('Finish');
    }
});

test('an unreadable file is refused with its cause, and the app carries on', async ({ app }) => {
    for (const { file, message } of await makeUnreadables()) {
        await app.pick(file);
        await expect(app.text(message)).toBeVisible();
    }
    expect(await decode(await saveAsIs(app, await card().jpeg().toBuffer()))).toMatchObject({
        width: 96,
    });
});

test('the photo on screen is averaged, not sampled', async ({ app }) => {
    const [width, height] = [6400, 3200];
    const stripes = Buffer.alloc(width * height).map((_, at) => (at % 4 === 0 ? 240 : 0));
    await app.open(
        await sharp(stripes, { raw: { width, height, channels: 1 } })
            .png()
            .toBuffer(),
    );
    const screen = await decode(await app.page.screenshot({ clip: await app.photoBox() }));
    expect(Math.abs(screen.at(screen.width / 2, screen.height / 2)[1] - 60)).toBeLessThan(6);
});

for (const [from, to] of [
    [
        [4000, 6000],
        [4000, 6000],
    ],
    [
        [9000, 2000],
        [9000, 2000],
    ],
    [
        [8660, 5773],
        [8660, 5773],
    ],
    [
        [9000, 6000],
        [8660, 5773],
    ],
]) {
    test(`${from.join('×')} is saved at ${to.join('×')}`, async ({ app }) => {
        await app.open(
            await card(...from)
                .jpeg({ optimiseCoding: false })
                .toBuffer(),
        );
        await expect(app.text('reduced to 50 MP')).toBeVisible({ visible: from[0] !== to[0] });
        const saved = await decode(await app.save());
        expect([saved.width, saved.height]).toEqual(to);
        expect(saved.at(to[0] - 1, to[1] - 1)[0]).toBeGreaterThan(220);
    });
}
