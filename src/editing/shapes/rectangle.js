'worklet';
import { boundsOf, centreOf, cornersOf, distanceToRect, inflate, turnPoint } from '../geometry';
import boxed from './boxed';

const rectangle = {
    ...boxed,
    name: 'Region',
    hasSoftEdge: false,

    fillsExtent: ({ angle }) => !angle,
    extent: ({ bounds, angle }) => (angle ? boundsOf(cornersOf(bounds, angle)) : bounds),

    outline: ({ bounds, angle }, margin) => ({
        points: cornersOf(inflate(bounds, margin), angle),
        width: 0,
    }),

    distance: ({ bounds, angle }, point) =>
        distanceToRect(turnPoint(point, centreOf(bounds), -angle), bounds),
};

export default rectangle;
