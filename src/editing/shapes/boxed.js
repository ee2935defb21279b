'worklet';
import { centreOf, rectAround, shorterSide } from '../geometry';

// What is the same for every shape that its bounds and angle describe fully.
const boxed = {
    canTurn: true,
    isSound: () => true,
    thickness: ({ bounds }) => shorterSide(bounds),
    withBounds: (shape, bounds) => ({ ...shape, bounds }),
    emojiSquares: ({ bounds }) => [
        rectAround(centreOf(bounds), shorterSide(bounds), shorterSide(bounds)),
    ],
};

export default boxed;
