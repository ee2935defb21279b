import { coversOf } from '../../../src/editing/covers';
import { strokeAlong } from '../../../src/editing/shapes';
import loadSource from '../../../src/photo/drawing/loadSource';
import { openEditorPicture } from '../../support/editorPicture';
import * as runs from '../../support/editRuns';
import { decode } from '../../support/photos';
import { device } from '../doubles/files';
import { BAR, open, rectCover, save } from './steps';

test('after any run of edits the file agrees with the Editor, and no covered pixel survives', async () => {
    const file = await runs.testPhoto();
    const [photo, original] = [await open(file), await decode(file)];
    const source = await loadSource(photo);
    const editor = openEditorPicture(source.image);
    let checked = 0;
    for (const covers of runs.sampleEdits(1, 15).map(coversOf)) {
        editor.setCovers(covers);
        const saved = await decode(await save(photo, covers));
        const inside = runs.pixelsInside(covers);
        expect(runs.survivors(saved, original, inside)).toHaveLength(0);
        expect(runs.disagreements(saved, editor.photo())).toHaveLength(0);
        checked += inside.length;
    }
    expect(checked).toBeGreaterThan(100000);
    editor.close();
    source.image.dispose();
});

test.each([
    ['lies off the photo', rectCover({ x: 500, y: 10, w: 50, h: 50 })],
    ['has no size', rectCover({ x: 10, y: 10, w: NaN, h: 50 })],
    ['has no points', { ...strokeAlong([{ x: 50, y: 50 }], 20), points: [], style: BAR }],
])('nothing is saved when a cover %s', async (_, cover) => {
    const photo = await open(await runs.testPhoto());
    await expect(save(photo, [cover])).rejects.toThrow('one cover hides no part of the photo');
    expect(device.saved).toEqual([]);
});
