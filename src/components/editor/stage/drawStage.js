'worklet';
import { scoped } from '../../../api/skia';
import { coverOf } from '../../../editing/covers';
import { canTurn } from '../../../editing/shapes';
import { drawOriginal, drawPhoto } from '../../../photo/drawing/drawPhoto';
import drawHandles from './drawHandles';
import drawLoupe from './drawLoupe';
import { drawFaces, drawOffer, drawShapeOutline } from './drawOutlines';
import drawScrollBars from './drawScrollBars';
import createPens from './pens';

// More outlines than this would bury the photo.
const MOST_OUTLINED = 20;

// The rectangles and ovals that get a line round them. A stroke's would cost too much in every frame.
function outlinedShapes({ mode, regions, draft, selectedId }) {
    const showsAll = mode === 'brush' && regions.length <= MOST_OUTLINED;
    return regions
        .filter(({ id }) => id !== draft?.id && (showsAll || id === selectedId))
        .concat(draft ?? [])
        .filter((shape) => canTurn(shape));
}

// One frame of the Editor, in points. Nothing drawn here but the covers reaches an export.
export default function drawStage(canvas, frame) {
    const { scene, view, stage, touch, draft, adjustable, offer } = frame;
    if (!scene.whole) {
        return;
    }
    if (frame.showsOriginal) {
        drawOriginal(canvas, scene, view);
        return;
    }
    const cover =
        draft &&
        draft.enabled !== false &&
        coverOf({ styleOverride: frame.brushStyle, ...draft }, frame.globalStyle);

    scoped((own) => {
        const pens = createPens(own);
        const drawAt = (anyView) => {
            drawPhoto(canvas, scene, cover, anyView);
            outlinedShapes(frame).forEach((shape) =>
                drawShapeOutline(canvas, pens, shape, anyView),
            );
        };
        drawAt(view);
        drawFaces(canvas, pens, frame);
        if (offer) {
            drawOffer(canvas, pens, offer, view);
        }
        if (adjustable && touch.phase !== 'drawing') {
            drawHandles(
                canvas,
                pens,
                draft?.id === adjustable.id ? draft : adjustable,
                view,
                stage,
            );
        }
        drawScrollBars(canvas, pens, view, stage);
        if (touch.loupe) {
            drawLoupe(canvas, pens, touch.loupe, frame, drawAt);
        }
    });
}
