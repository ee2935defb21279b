// app.json blocks INTERNET, which keeps ML Kit from reporting its use. Development builds get the
// permission back, because they load their JavaScript from Metro.
const { join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const INTERNET = 'android.permission.INTERNET';
const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

async function allowInternet(path) {
    const file = await readAndroidManifestAsync(path);
    const others = (file.manifest['uses-permission'] ?? []).filter(
        ({ $ }) => $['android:name'] !== INTERNET,
    );
    const internet = { $: { 'android:name': INTERNET, 'tools:node': 'replace' } };
    file.manifest['uses-permission'] = [...others, internet];
    await writeAndroidManifestAsync(path, file);
}

module.exports = (config) =>
    withDangerousMod(config, [
        'android',
        async (project) => {
            const sources = join(project.modRequest.platformProjectRoot, 'app/src');
            for (const variant of DEBUG_VARIANTS) {
                await allowInternet(join(sources, variant, 'AndroidManifest.xml'));
            }
            return project;
        },
    ]);
