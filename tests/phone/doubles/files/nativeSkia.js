import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'node:path';
import { difference, intersection, last } from 'lodash';

const SKIA = '@shopify/react-native-skia';

// The browser build calls these on itself.
const INTERNAL_METHODS = ['constructor', 'asPath', 'preMultiply', 'postMultiply'];

const namesIn = (folder) =>
    readdirSync(`node_modules/${SKIA}/${folder}`).map((file) => parse(file).name);

// Jest's Skia is the browser build, whose surfaces convert to sRGB. On a phone they have no colour
// space, so an RGB picture's values pass through. Hiding its profile from the decoder does the same.
function withoutRgbProfile(bytes) {
    const file = Buffer.from(bytes);
    const jpegAt = file.indexOf('ICC_PROFILE\0');
    if (jpegAt >= 0 && file.toString('latin1', jpegAt + 30, jpegAt + 34) === 'RGB ') {
        file.write('X', jpegAt);
    }
    const pngAt = file[0] === 0x89 ? file.subarray(0, 256).indexOf('iCCP') : -1;
    if (pngAt < 0) {
        return file;
    }
    const end = pngAt + 8 + file.readUInt32BE(pngAt - 4);
    return Buffer.concat([file.subarray(0, pngAt - 4), file.subarray(end)]);
}

export function decodeAsNativeSkia(Skia) {
    const decode = Skia.Image.MakeImageFromEncoded.bind(Skia.Image);
    Skia.Image.MakeImageFromEncoded = (data) => {
        const image = decode(Skia.Data.fromBytes(new Uint8Array(withoutRgbProfile(data.ref))));
        if (image) {
            // The browser's version garbles a grey picture.
            image.makeNonTextureImage = () => {
                const { makeSurface } = require('../../../../src/api/graphics.web').default;
                const surface = makeSurface(image.width(), image.height());
                surface.getCanvas().drawImage(image, 0, 0);
                const raster = surface.makeImageSnapshot();
                surface.dispose();
                return raster;
            };
        }
        return image;
    };
}

// Takes from the browser build each method that the C++ of the same name does not export. A mask
// filter, for one, has no dispose on a phone.
export function keepOnlyNativeMethods() {
    for (const name of intersection(namesIn('cpp/api'), namesIn('lib/module/skia/web'))) {
        const header = readFileSync(`node_modules/${SKIA}/cpp/api/${name}.h`, 'utf8');
        const exported = [...header.matchAll(/JSI_EXPORT_FUNC\(\s*\w+,\s*(\w+)/g)].map(last);
        const { prototype } = require(`${SKIA}/lib/module/skia/web/${name}`)[name] ?? class {};
        const methods = [...Object.getOwnPropertyNames(prototype), 'dispose'];
        for (const method of difference(methods, exported, INTERNAL_METHODS)) {
            Object.defineProperty(prototype, method, { value: undefined });
        }
    }
}
