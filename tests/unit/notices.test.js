import { dependencies } from '../../package.json';
import { noticesFor } from '../../scripts/notices';

function termsIn(build) {
    const { notices, paragraphs } = noticesFor(build);
    return Object.fromEntries(
        notices.map(({ name, text }) => [name, text.map((at) => paragraphs[at]).join('\n')]),
    );
}

const [phone, web] = ['phone', 'web'].map(termsIn);

test('every dependency that ships has its terms in a build', () => {
    const without = Object.keys(dependencies).filter((name) => !(phone[name] ?? web[name]));
    expect(without).toEqual(['expo-build-properties', 'expo-dev-client']);
    expect(phone.react).toMatch(/Copyright .*Meta[^]*Permission is hereby granted/);
    expect(phone.exifreader).toMatch(/source is the npm package[^]*Mozilla Public License/);
});

test('each build names its own detector and codecs', () => {
    const own = ['ML Kit face detection', 'FaceBoxes model', 'libheif'];
    expect(own.filter((name) => phone[name])).toEqual(['ML Kit face detection']);
    expect(own.filter((name) => web[name])).toEqual(['FaceBoxes model', 'libheif']);
});
