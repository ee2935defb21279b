'worklet';
import { centreOf, rectAround, shorterSide } from '../geometry';

// What is the same for every shape that its bounds and angle describe fully.
const boxed = {
    canTurn: true,
    isSound: () => true,
    thickness: ({ bounds }) => shorterSide(bounds),
    withBounds: (shape, bounds) => ({ ...shape, bounds }),
    emojiSquares: ({ bounds }, overhang) => {
        const side = Math.min(Math.max(bounds.w, bounds.h), shorterSide(bounds) + 2 * overhang);
        return [rectAround(centreOf(bounds), side, side)];
    },
};

export default boxed;
