import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import { centreOf } from './geometry';

// Whether a face starts a new row below `row`, whose members are in order from the top.
function startsRow(row, face) {
    const height = (meanBy(row, 'h') + face.h) / 2;
    const gap = (face.y - row.at(-1).y) / height;
    const isUnderSomeone = row.some(
        (other) =>
            Math.abs(other.x - face.x) < 0.3 * (other.w + face.w) &&
            face.y - other.y > 0.5 * height,
    );
    // A few people side by side may differ by a head and more. A long row is more level.
    return isUnderSomeone || gap > (row.length < 4 ? 1.5 : 0.6);
}

// Faces in reading order: left to right within rows, the top row first.
export default function orderFaces(faces) {
    const heads = faces.map((face) => ({ ...face.bounds, ...centreOf(face.bounds), face }));
    const rows = [];
    for (const head of sortBy(heads, 'y', 'x', 'face.id')) {
        if (!rows.length || startsRow(rows.at(-1), head)) {
            rows.push([]);
        }
        rows.at(-1).push(head);
    }
    return rows.flatMap((row) => sortBy(row, 'x')).map((head) => head.face);
}
