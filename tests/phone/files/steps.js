// The app's file steps without its screens, on the phone's doubles.
import library from '../../../src/api/library';
import picker from '../../../src/api/picker';
import { coverOf } from '../../../src/editing/covers';
import { savePhoto } from '../../../src/photo/files/deliverPhoto';
import { importPhoto, stagePhoto } from '../../../src/photo/files/importPhoto';
import { device } from '../doubles/files';

export const BAR = { type: 'bar', intensity: 7 };

export const rectCover = (bounds, style = BAR) =>
    coverOf({ id: 'cover', kind: 'rect', bounds, angle: 0 }, style);

export async function stage(file, id = 'a') {
    device.selection = [file];
    const { picks } = await picker.pick(20);
    await stagePhoto(id, picks[0]);
}

export async function open(file, id = 'a') {
    await stage(file, id);
    return JSON.parse(JSON.stringify(await importPhoto(id)));
}

export async function save(photo, covers = [], stripMetadata = true) {
    await library.requestAccess();
    await savePhoto(photo, covers, { stripMetadata });
    return device.saved.at(-1).bytes;
}
