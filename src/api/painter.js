import { ImageFormat } from '@shopify/react-native-skia';
import files from './files';
import graphics from './graphics';
import { filterFromSrgb } from './images/colours';
import requireSize from './images/requireSize';
import skiaCodec from './images/skiaCodec';
import { scoped, sizeOf } from './skia';
import skiaPen from './skiaPen';

export default {
    // A phone's CPU surface has no colour space: values pass through it, and need their profile.
    convertsToSrgb: false,

    // Decodes a JPEG or PNG of this size, awaits `paint(pen)` with a pen on it, and encodes the result.
    async repaint(name, { size, paint, ...options }) {
        const bytes = await files.read(name);
        const image = await skiaCodec.decode(bytes);
        const surface = scoped((own) => {
            requireSize(sizeOf(own(image)), size);
            const made = graphics.makeSurface(size.width, size.height);
            if (!made) {
                throw new Error('There is no memory for the surface');
            }
            made.getCanvas().drawImage(image, 0, 0);
            return made;
        });
        // Covers come in sRGB, and the surface holds the photo's own values.
        const filter = filterFromSrgb(bytes);
        try {
            await paint(skiaPen(surface.getCanvas(), filter));
            return await skiaCodec.encode(surface, options);
        } finally {
            filter?.dispose();
            surface.dispose();
        }
    },

    // Resolves with a JPEG data URI of an opaque image, with what `paint(pen)` draws over it. To the pen
    // the image has the size `span`. Neither the image nor `paint` is used once this has returned.
    async paintOver(image, { span, quality, paint }) {
        return scoped((own) => {
            const surface = own(graphics.makeSurface(image.width(), image.height()));
            const canvas = surface.getCanvas();
            canvas.drawImage(image, 0, 0);
            canvas.scale(image.width() / span.width, image.height() / span.height);
            paint(skiaPen(canvas));
            const jpeg = own(surface.makeImageSnapshot()).encodeToBase64(
                ImageFormat.JPEG,
                100 * quality,
            );
            return `data:image/jpeg;base64,${jpeg}`;
        });
    },
};
