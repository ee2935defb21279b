import { addRegion, deleteRegion, findTarget, moveRegion } from '../edit';
import { turnPoint } from '../geometry';
import { MAX_REGIONS } from '../limits';
import { canTurn, moveBy, paintsOn, resize } from '../shapes';
import { toPhoto } from '../viewport';
import { turnBy } from './handles';
import { droppedShape, middleOfView, stepAside } from './newShapes';
import { deselected, selected, withoutHandles } from './selection';

const ORIGIN = { x: 0, y: 0 };

const refuse = (state, message) => ({ ...state, refusal: { message } });

// Adds a region. `select(state, id)` says what is selected afterwards.
function withRegionAdded(state, shape, stage, select, style) {
    if (state.edit.regions.length >= MAX_REGIONS) {
        return refuse(
            state,
            `A photo holds up to ${MAX_REGIONS} regions. Delete one, or enlarge one.`,
        );
    }
    if (!paintsOn(shape, stage.photo)) {
        return refuse(state, 'Nothing was hidden: that is outside the photo');
    }
    const edit = addRegion(state.edit, shape, style);
    return select({ ...state, edit }, edit.regions.at(-1).id);
}

const draw = (state, { shape, stage }) => withRegionAdded(state, shape, stage, withoutHandles);

function addBesideOthers(state, shape, { view, stage }, style) {
    const apart = stepAside(shape, state.edit.regions, view, stage.photo);
    return withRegionAdded(state, apart, stage, selected, style);
}

// A cover that is carried right off the photo stays where it was.
const place = (state, { shape, stage }) =>
    paintsOn(shape, stage.photo) ? { ...state, edit: moveRegion(state.edit, shape) } : state;

// A distance on screen as source pixels, of which it is at least one.
const inPixels = (points = 0, view) => Math.sign(points) * Math.ceil(Math.abs(points) / view.scale);

// The reducer's actions on manual regions. Those that place a cover serve faces too.
export default {
    chooseTool: (state, { tool }) => ({ ...deselected(state), tool }),

    setBrushWidth: (state, { brushWidth }) => ({ ...state, brushWidth }),

    draw,

    drop: (state, { at, view, stage }) =>
        draw(state, { shape: droppedShape(state, toPhoto(at, view), view, stage), stage }),

    addRegionInView(state, { view, stage }) {
        const shape = droppedShape(state, middleOfView(view, stage), view, stage);
        return addBesideOthers(state, shape, { view, stage });
    },

    duplicate(state, action) {
        const region = findTarget(state.edit, action.id);
        return addBesideOthers(state, region, action, region.styleOverride);
    },

    deleteRegion: (state, { id }) => ({ ...state, edit: deleteRegion(state.edit, id) }),

    place,

    move(state, { id, dx, dy, view, stage }) {
        const shape = moveBy(findTarget(state.edit, id), inPixels(dx, view), inPixels(dy, view));
        return place(state, { shape, stage });
    },

    // Widens and heightens a cover along its own sides, however it is turned.
    grow(state, { id, dx, dy, view, stage }) {
        const target = findTarget(state.edit, id);
        const growth = { x: inPixels(dx, view), y: inPixels(dy, view) };
        const { x, y } = turnPoint(growth, ORIGIN, target.angle);
        const grip = { x: dx ? 1 : 0, y: dy ? 1 : 0 };
        return place(state, { shape: resize(target, grip, x, y), stage });
    },

    turn(state, { id, degrees, stage }) {
        const target = findTarget(state.edit, id);
        const shape = turnBy(target, (degrees * Math.PI) / 180);
        return canTurn(target) ? place(state, { shape, stage }) : state;
    },
};
