import { ImageFormat } from '@shopify/react-native-skia';
import painter from '../../api/painter';
import { scoped } from '../../api/skia';
import { rectOf } from '../../editing/geometry';
import drawCovers from './drawCovers';
import { withSource } from './loadSource';
import paintPart, { sizeOfPart } from './paintPart';
import { BACKDROP } from './pictures';

const QUALITY = 88;

// Pictures for the screen stay in memory, so no file has to be cleaned up after them.
export function pictureUri(image) {
    return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, QUALITY)}`;
}

// The part `rect` of a photo with its covers, as a data URI, at most `longest` pixels on a side.
export function renderPart(source, covers, rect, longest) {
    const scale = longest / Math.max(rect.w, rect.h);
    return scoped((own) => pictureUri(own(paintPart(source, covers, rect, scale))));
}

// Resolves with the same for a whole photo. In a browser, most of this work is done off the page's thread.
export function renderPhoto(photo, covers, longest) {
    const { width, height } = photo;
    return withSource(photo, (source) =>
        painter.paintOver(
            { name: photo.preview.name, image: source.image },
            {
                size: sizeOfPart(source, rectOf(source), longest / Math.max(width, height)),
                span: { width, height },
                backdrop: BACKDROP,
                quality: QUALITY / 100,
                paint: (pen) => drawCovers(pen, source, covers),
            },
        ),
    );
}
