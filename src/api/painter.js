import { ImageFormat, Skia } from '@shopify/react-native-skia';
import files from './files';
import graphics from './graphics';
import { filterFromSrgb } from './images/colours';
import requireSize from './images/requireSize';
import skiaCodec from './images/skiaCodec';
import { imagePaint, scoped, sizeOf } from './skia';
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

    // Resolves with a JPEG data URI of this `size`: a stored picture on a backdrop, and over it what
    // `paint(pen)` draws at once. The picture is given as { name, image }, and to the pen measures `span`.
    async paintOver({ image }, { size, span, backdrop, quality, paint }) {
        return scoped((own) => {
            const surface = own(graphics.makeSurface(size.width, size.height));
            const canvas = surface.getCanvas();
            const area = { x: 0, y: 0, w: size.width, h: size.height };
            canvas.drawColor(Skia.Color(backdrop));
            canvas.drawPaint(own(imagePaint({ image, area, isSmooth: true })));
            canvas.scale(size.width / span.width, size.height / span.height);
            paint(skiaPen(canvas));
            const jpeg = own(surface.makeImageSnapshot()).encodeToBase64(
                ImageFormat.JPEG,
                100 * quality,
            );
            return `data:image/jpeg;base64,${jpeg}`;
        });
    },
};
