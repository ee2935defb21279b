// Drives the built app as a person would: by role and name, with real touches.
const { readFile } = require('node:fs/promises');
const { expect, test: base } = require('@playwright/test');
const { range } = require('lodash');

const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

const between = (a, b, t) => ({ x: a.x + (b.x - a.x) * t, y: a.y + (b.y - a.y) * t });

// Points along a straight line, both ends included.
const lineFrom = (a, b, steps = 6) => range(steps + 1).map((step) => between(a, b, step / steps));

async function drive(page) {
    const session = await page.context().newCDPSession(page);
    const button = (name) => page.getByRole('button', { name, exact: true });
    const frames = () =>
        page.evaluate(
            () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
        );

    // `type` is touchStart, touchMove, touchEnd or touchCancel; `points` are the fingers then down.
    const rawTouch = (type, points = []) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: points.map((point, id) => ({ ...point, id })),
        });

    // The same for a touch that is meant, which does not come so fast as to be taken for a stray one.
    async function touch(type, points) {
        if (type === 'touchStart') {
            await page.getByTestId('stray-tap-shield').waitFor({ state: 'detached' });
        }
        await rawTouch(type, points);
    }

    // Plays one path for each finger.
    async function swipe(...paths) {
        for (const step of range(paths[0].length)) {
            await touch(
                step ? 'touchMove' : 'touchStart',
                paths.map((path) => path[step]),
            );
        }
        await touch('touchEnd');
        await frames();
    }

    const app = {
        page,
        button,
        frames,
        rawTouch,
        touch,
        swipe,
        press: (name) => button(name).tap(),
        radio: (name) => page.getByRole('radio', { name: new RegExp(`^${name}`) }),
        faces: () => page.getByRole('switch', { name: /^Face \d/ }),
        face: (number) => page.getByRole('switch', { name: new RegExp(`^Face ${number} `) }),
        regions: () => page.getByRole('button', { name: /^(Region|Oval|Stroke) \d/ }),
        text: (text) => page.getByText(text).filter({ visible: true }).first(),
        photoBox: () => page.getByRole('img', { name: 'Photo', exact: true }).boundingBox(),
        tapAt: (point) => swipe([point]),
        drag: (from, to) => swipe(lineFrom(from, to)),

        // Zooms by `factor` about a point, and carries that point to `to`.
        pinch(about, factor, to = about) {
            const gap = factor > 1 ? 20 : 20 / factor;
            const finger = (side) =>
                lineFrom(
                    { x: about.x + side * gap, y: about.y },
                    { x: to.x + side * gap * factor, y: to.y },
                );
            return swipe(finger(-1), finger(1));
        },

        // Photos are all paths or all buffers.
        async pick(...photos) {
            const files = photos.map((buffer, index) =>
                Buffer.isBuffer(buffer)
                    ? { name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer }
                    : buffer,
            );
            const chooser = page.waitForEvent('filechooser');
            await app.press('Add photos');
            await (await chooser).setFiles(files);
        },

        // Picks one photo and waits for its faces.
        async open(photo) {
            await app.pick(photo);
            await expect(button('Done')).toBeEnabled({ timeout: 90000 });
        },

        // Presses a button, and resolves with the bytes of the file that it downloads.
        async download(name) {
            const download = page.waitForEvent('download', { timeout: 90000 });
            await app.press(name);
            return readFile(await (await download).path());
        },

        // From the Editor to the saved file's bytes. The app stays on Export.
        async save() {
            await app.press('Done');
            return app.download('Save to Photos');
        },

        // From Home to Home, as the owner of the Lifetime plan.
        async subscribe() {
            await app.press('Settings');
            await app.press('Upgrade');
            await app.radio('Lifetime').tap();
            await app.press('Continue');
            await expect(button('Continue')).toBeHidden();
            await app.press('Back');
        },
    };
    return app;
}

// `app` starts on Home, and fails its test if the page throws.
const test = base.extend({
    app: async ({ page }, provide) => {
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.stack));
        await page.goto('/');
        await provide(await drive(page));
        expect(errors).toEqual([]);
    },
});

module.exports = { centreOf, drive, expect, lineFrom, test };
