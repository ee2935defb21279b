import MurmurHash from 'imurmurhash';
import { coversOf } from './covers';
import { describeStyle } from './styles';

const keys = new WeakMap();

// Names a distinct edit: the photo, and what is drawn on it. Two edits that give the same picture
// have the same key, however they were reached. Keys are stored, so this must stay as it is.
export default function editKey(edit) {
    if (!keys.has(edit)) {
        const parts = coversOf(edit).map(({ shape, bounds: { x, y, w, h }, line, style }) =>
            JSON.stringify([shape, x, y, w, h, line, describeStyle(style)]),
        );
        keys.set(edit, `${edit.photoId}:${MurmurHash(parts.sort().join()).result().toString(36)}`);
    }
    return keys.get(edit);
}
