import conforms from 'lodash/conforms';
import isArray from 'lodash/isArray';
import isBoolean from 'lodash/isBoolean';
import isFinite from 'lodash/isFinite';
import isObject from 'lodash/isObject';
import isString from 'lodash/isString';
import sortBy from 'lodash/sortBy';
import EMOJI from '../../../assets/emoji/emoji.json';
import storage from '../../api/storage';
import { newEdit } from '../../editing/edit';
import { DEFAULT_STYLE, STYLE_NAMES } from '../../editing/styles';
import { UNREADABLE } from '../../photo/files/failures';
import { statusOf } from './status';

// Each photo is one stored record, with its edit, so that a damaged one fails alone.

const PREFIX = 'photo:';

export const keyOf = (id) => PREFIX + id;

const listOf = (isItem) => (list) => isArray(list) && list.every(isItem);
const isPoint = conforms({ x: isFinite, y: isFinite });
const isBounds = conforms({ x: isFinite, y: isFinite, w: isFinite, h: isFinite });

export const isStyle = conforms({
    type: (type) => Object.hasOwn(STYLE_NAMES, type),
    intensity: (intensity) => intensity >= 1 && intensity <= 10,
    emoji: (emoji) => Object.hasOwn(EMOJI, emoji),
});

const TARGET = {
    id: isString,
    bounds: isBounds,
    styleOverride: (style) => !style || isStyle(style),
};
const isStroke = conforms({ strokeWidth: isFinite, points: listOf(isPoint) });
const isOp = conforms({ type: isString, before: isObject, after: isObject });

const isRecord = conforms({
    id: isString,
    step: isString,
    edit: conforms({
        globalStyle: isStyle,
        faces: listOf(conforms({ ...TARGET, enabled: isBoolean })),
        regions: listOf(
            (region) => conforms(TARGET)(region) && (region.kind === 'rect' || isStroke(region)),
        ),
        undoStack: listOf(isOp),
        redoStack: listOf(isOp),
    }),
});

export function newPhoto(id, position, style, isSingle) {
    return {
        id,
        position,
        isSingle,
        createdAt: new Date().toISOString(),
        step: 'picked',
        status: 'pending',
        errorMessage: null,
        savedKey: null,
        edit: newEdit(id, style),
    };
}

const unreadable = (photo, cause) => ({
    ...photo,
    step: 'unreadable',
    isSingle: false,
    errorMessage: `${UNREADABLE}. ${cause}`,
});

async function readPhoto(key) {
    const photo = await storage.read(key).catch(() => null);
    if (!isRecord(photo)) {
        const blank = newPhoto(key.slice(PREFIX.length), 0, DEFAULT_STYLE, false);
        return unreadable(blank, 'Its stored edit is damaged. Add the photo again.');
    }
    // An import that killed the app would kill it again, so it is not retried. A search is.
    if (photo.step === 'importing') {
        return unreadable(photo, 'The app closed while opening it. Add the photo again.');
    }
    return photo.step === 'detecting' ? { ...photo, step: 'imported' } : photo;
}

export async function readPhotos() {
    const keys = (await storage.keys()).filter((key) => key.startsWith(PREFIX));
    const photos = await Promise.all(keys.map(readPhoto));
    return sortBy(photos, 'position').map((photo) => ({ ...photo, status: statusOf(photo) }));
}
