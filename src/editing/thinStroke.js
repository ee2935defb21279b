import simplify from 'simplify-js';
import { strokeAlong } from './strokes';

// How far the thinned line may stray, as a share of the brush's width.
const TOLERANCE = 0.01;

// A stroke region with few points. The ink widens by as much as the line may have strayed, so
// everything that was painted stays covered.
export default function thinStroke(line, strokeWidth) {
    const tolerance = strokeWidth * TOLERANCE;
    return strokeAlong(simplify(line, tolerance, true), strokeWidth + 2 * tolerance);
}
