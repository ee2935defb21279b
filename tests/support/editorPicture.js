import { scoped, sizeOf } from '../../src/api/skia';
import createScene from '../../src/photo/drawing/createScene';
import { changeScene, drawOriginal, drawPhoto } from '../../src/photo/drawing/drawPhoto';
import { paintImage } from '../../src/photo/drawing/pictures';
import { pixelsOf } from './skiaPixels';

const ACTUAL_SIZE = { x: 0, y: 0, scale: 1 };

// What the Editor's canvas shows of an image, pixel for pixel.
export function openEditorPicture(image) {
    const size = sizeOf(image);
    let shown = {};
    const show = (changes) => (shown = changeScene(shown, changes));
    const scene = createScene({ preview: { name: 'none' } }, { ...size, image }, 1, show);
    const frame = (draw) => scoped((own) => pixelsOf(own(paintImage(size, draw))));
    return {
        setCovers: scene.setCovers,
        photo: (draft) => frame((canvas) => drawPhoto(canvas, shown, draft, ACTUAL_SIZE)),
        original: () => frame((canvas) => drawOriginal(canvas, shown, ACTUAL_SIZE)),
        close() {
            scene.dispose();
            show({ whole: null, detail: null });
        },
    };
}
