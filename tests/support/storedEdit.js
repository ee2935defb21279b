// Reads and rewrites the stored edit of the app's one photo, for edits too large or exact to make by hand.

const read = ({ page }) =>
    page.evaluate(() => {
        const key = Object.keys(localStorage).find((name) => name.startsWith('photo:'));
        return { key, record: JSON.parse(localStorage[key]) };
    });

const storedEdit = async (app) => (await read(app)).record.data.edit;

// Reopens the Editor with these faces, all hidden, and these manual regions.
async function reopenWith(app, faces, regions = []) {
    const { key, record } = await read(app);
    const numbered = (name) => (item, index) => ({
        styleOverride: null,
        ...item,
        id: `${name}-${index + 1}`,
        number: index + 1,
    });
    Object.assign(record.data.edit, {
        faces: faces.map((face) => ({ ...face, enabled: true })).map(numbered('face')),
        regions: regions.map(numbered('region')),
    });
    record.data.savedKey = null;
    await app.page.evaluate((item) => localStorage.setItem(...item), [key, JSON.stringify(record)]);
    await app.page.reload();
    await app.page.getByRole('button', { name: /^Resume/ }).tap();
}

module.exports = { reopenWith, storedEdit };
