// Generates the native projects in a temporary folder, and reads what a release build would declare.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const project = mkdtempSync(join(tmpdir(), 'face-blur-prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');

function run(...command) {
    const result = spawnSync(process.execPath, command, {
        cwd: project,
        encoding: 'utf8',
        env: {
            ...process.env,
            CI: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_OFFLINE: '1',
            NODE_NO_WARNINGS: '1',
        },
    });
    if (result.status !== 0) {
        throw new Error(result.stdout + result.stderr);
    }
    return result;
}

const LINKER = 'node_modules/expo-modules-autolinking/bin/expo-modules-autolinking.js';
const linkedFor = (platform) =>
    JSON.parse(run(LINKER, 'resolve', '--platform', platform, '--json').stdout);

// The folders of the ML Kit wrapper and of its core, as the native build will find them.
function mlKitFolders(platform) {
    const folders = linkedFor(platform)
        .modules.filter(({ packageName }) => packageName.includes('mlkit'))
        .map(({ projects, pods }) => projects?.[0].sourceDir ?? pods[0].podspecDir);
    expect(folders).toHaveLength(2);
    return folders;
}

const textOf = (folders, ending) =>
    folders
        .flatMap((folder) =>
            readdirSync(folder, { recursive: true })
                .filter((name) => name.endsWith(ending))
                .map((name) => readFileSync(join(folder, name), 'utf8')),
        )
        .join('\n');

function permissionsOf(variant) {
    const manifest = read(`android/app/src/${variant}/AndroidManifest.xml`);
    const entries = manifest.match(/<uses-permission [^>]*>/g);
    const names = (removed) =>
        entries
            .filter((entry) => entry.includes('tools:node="remove"') === removed)
            .map((entry) => entry.match(/android\.permission\.(\w+)/)[1])
            .sort();
    return { asked: names(false), blocked: names(true) };
}

let infoPlist;
let warnings;

beforeAll(() => {
    for (const name of ['app.json', 'package.json', 'plugins', 'assets/icons']) {
        cpSync(name, join(project, name), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
    const template = resolve('node_modules/expo/template.tgz');
    const options = ['--no-install', '--template', template];
    warnings = run('node_modules/expo/bin/cli', 'prebuild', ...options).stderr;
    const parse = `require('@expo/plist').default.parse(fs.readFileSync('ios/FaceBlur/Info.plist', 'utf8'))`;
    infoPlist = JSON.parse(run('-p', `JSON.stringify(${parse})`).stdout);
}, 180000);

afterAll(() => rmSync(project, { recursive: true }));

test('the projects are generated without a warning', () => {
    expect(warnings).toBe('');
});

describe('Android', () => {
    test('the app stays light when the phone is dark', () => {
        expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
            /"expo_system_ui_user_interface_style"[^>]*>light</,
        );
    });

    test('ML Kit is pinned, and does not block the thread that all modules share', () => {
        const folders = mlKitFolders('android');
        expect(textOf(folders, '.gradle').match(/com\.google\.mlkit:[^'"]+/g)).toEqual([
            'com.google.mlkit:vision-common:17.3.0',
            'com.google.mlkit:face-detection:16.1.7',
        ]);
        expect(textOf(folders, '.kt')).toContain('AsyncFunction("detectFaces") Coroutine');
        expect(textOf(folders, '.kt')).not.toContain('runBlocking');
    });

    test('a release asks only to vibrate and, on old versions, to save', () => {
        expect(permissionsOf('main').asked).toEqual(['VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
    });

    test('no library can add the network, the camera, the microphone or reading media', () => {
        expect(permissionsOf('main').blocked).toEqual(
            expect.arrayContaining([
                'CAMERA',
                'INTERNET',
                'READ_EXTERNAL_STORAGE',
                'READ_MEDIA_AUDIO',
                'READ_MEDIA_IMAGES',
                'READ_MEDIA_VIDEO',
                'READ_MEDIA_VISUAL_USER_SELECTED',
                'RECORD_AUDIO',
            ]),
        );
    });

    test.each(['debug', 'debugOptimized'])('a %s build can still reach Metro', (variant) => {
        expect(permissionsOf(variant).asked).toContain('INTERNET');
    });

    test('nothing is backed up', () => {
        expect(read('android/app/src/main/AndroidManifest.xml')).toContain('allowBackup="false"');
    });
});

describe('iOS', () => {
    test('the app starts in a scene, without which an Xcode 27 build stops at launch', () => {
        const { UISceneConfigurations: scenes } = infoPlist.UIApplicationSceneManifest;
        const [{ UISceneDelegateClassName: delegate }] = scenes.UIWindowSceneSessionRoleApplication;
        expect(read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
            `@objc(${delegate})`,
        );
        const appDelegate = read('ios/FaceBlur/AppDelegate.swift');
        expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
        expect(appDelegate).not.toContain('startReactNative');
    });

    test('the app stays light when the phone is dark', () => {
        expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
    });

    test('ML Kit is pinned', () => {
        expect(textOf(mlKitFolders('apple'), '.podspec').match(/'(Google)?MLKit.*/g)).toEqual([
            "'MLKitVision', '10.0.0'",
            "'GoogleMLKit/FaceDetection', '9.0.0'",
        ]);
    });

    // The local network string is the development client's, whose build phase strips it from a release.
    test('the usage strings name only photos, in our own words', () => {
        const usages = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
        expect(usages.sort()).toEqual([
            'NSLocalNetworkUsageDescription',
            'NSPhotoLibraryAddUsageDescription',
            'NSPhotoLibraryUsageDescription',
        ]);
        expect(read('ios/FaceBlur.xcodeproj/project.pbxproj')).toContain(
            'Strip Local Network Keys for Release',
        );
        expect(infoPlist.NSPhotoLibraryUsageDescription).toMatch(/only the photos that you choose/);
        expect(infoPlist.NSPhotoLibraryAddUsageDescription).toMatch(/photos that you save/);
    });

    test("Google's servers are pinned to a key that nobody holds", () => {
        const { NSAllowsArbitraryLoads, NSPinnedDomains } = infoPlist.NSAppTransportSecurity;
        expect(NSAllowsArbitraryLoads).toBe(false);
        expect(NSPinnedDomains['googleapis.com']).toEqual({
            NSIncludesSubdomains: true,
            NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': Buffer.alloc(32).toString('base64') }],
        });
    });

    test('the picker is patched against its iOS 27.1 crash, and built from that source', () => {
        const source = read('node_modules/expo-image-picker/ios/MediaHandler.swift');
        const checks = source.match(/if .*canLoadObject\(ofClass: PHLivePhoto/g);
        expect(checks).toEqual([expect.stringMatching(/^if options\.mediaTypes.* && /)]);

        expect(linkedFor('apple').configuration.buildFromSource).toContain('expo-image-picker');
    });
});
