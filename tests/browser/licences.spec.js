const { expect, test } = require('./driver');

test("Settings shows the terms of the browser build's own libraries", async ({ app, page }) => {
    await app.press('Settings');
    await app.press('Licences');
    await app.press('canvaskit-wasm, BSD-3-Clause');
    await expect(page.getByText(/^Copyright \(c\) 2011 Google/)).toBeVisible();
    await app.press('Back');
    await expect(app.button('Licences')).toBeVisible();
});
