import { Skia } from '@shopify/react-native-skia';
import { scoped } from '../../api/skia';
import skiaPen from '../../api/skiaPen';
import { loadDetail } from '../files/loadImage';
import drawCovers from './drawCovers';
import { withSource } from './loadSource';
import { BACKDROP, drawWhole, frameOn, paintImage } from './pictures';
import { pictureUri } from './renderPicture';

// The part `rect` of a photo with its covers, as a data URI with `scale` pixels for each source
// pixel. It is cut from the full-size photo, so it stays sharp where the 1,600 px copy would not.
export default async function renderDetail(photo, covers, rect, scale) {
    const size = { width: Math.ceil(rect.w * scale), height: Math.ceil(rect.h * scale) };
    const bare = await loadDetail(photo, rect, size);
    try {
        return await withSource(photo, (source) => {
            const covered = paintImage(size, (canvas) => {
                canvas.drawColor(Skia.Color(BACKDROP));
                frameOn(canvas, rect, size);
                drawWhole(canvas, bare, rect);
                drawCovers(skiaPen(canvas), source, covers, rect);
            });
            return scoped((own) => pictureUri(own(covered)));
        });
    } finally {
        bare.dispose();
    }
}
