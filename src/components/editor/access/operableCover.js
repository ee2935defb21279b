import mapValues from 'lodash/mapValues';
import input from '../../../api/input';
import { canTurn } from '../../../editing/shapes';

// A screen reader's action moves or resizes by this many points, and turns by this many degrees.
const STEP = 12;
const DEGREES = 15;

const MOVES = {
    'Move left': { type: 'move', dx: -STEP },
    'Move right': { type: 'move', dx: STEP },
    'Move up': { type: 'move', dy: -STEP },
    'Move down': { type: 'move', dy: STEP },
    Wider: { type: 'grow', dx: STEP },
    Narrower: { type: 'grow', dx: -STEP },
    Taller: { type: 'grow', dy: STEP },
    Shorter: { type: 'grow', dy: -STEP },
};

const TURNS = {
    'Turn left': { type: 'turn', degrees: -DEGREES },
    'Turn right': { type: 'turn', degrees: DEGREES },
};

// The props that let a face or region be operated without touch. Activating it dispatches `type`,
// and `commands` is { label: action type } for what it offers besides being moved, resized and turned.
export default function operableCover(target, dispatch, type, commands) {
    const send = (action) => () => dispatch({ ...action, id: target.id });
    const actions = {
        ...mapValues(commands, (command) => ({ type: command })),
        ...MOVES,
        ...(canTurn(target) && TURNS),
    };
    return input.operable(send({ type }), mapValues(actions, send));
}
