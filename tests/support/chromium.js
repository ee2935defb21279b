const which = require('which');

const NAMES = [
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const PHONE = {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
};

function launchOptions() {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error(
            'Chromium was not found. Install it (Debian: `sudo apt-get install chromium`; macOS: ' +
                '`brew install --cask google-chrome`), or set CHROMIUM_PATH to its executable.',
        );
    }
    return { executablePath };
}

module.exports = { launchOptions, PHONE };
