import conforms from 'lodash/conforms';
import isArray from 'lodash/isArray';
import isBoolean from 'lodash/isBoolean';
import isFinite from 'lodash/isFinite';
import isObject from 'lodash/isObject';
import isString from 'lodash/isString';
import overEvery from 'lodash/overEvery';
import EMOJI from '../../../assets/emoji/emoji.json';
import { isSound } from '../../editing/shapes';
import { STYLE_NAMES } from '../../editing/styles';

// Checks on what comes out of storage.

export const nullOr = (isValid) => (value) => value === null || isValid(value);

const listOf = (isItem) => (list) => isArray(list) && list.every((item) => isItem(item));

const isBounds = conforms({ x: isFinite, y: isFinite, w: isFinite, h: isFinite });

export const isStyle = conforms({
    type: (type) => Object.hasOwn(STYLE_NAMES, type),
    intensity: (intensity) => intensity >= 1 && intensity <= 10,
    emoji: (emoji) => Object.hasOwn(EMOJI, emoji),
});

const isTargetWith = (fields) =>
    overEvery(conforms({ id: isString, styleOverride: nullOr(isStyle), ...fields }), isSound);

const isFace = isTargetWith({ enabled: isBoolean, foundAt: nullOr(isBounds) });
const isStep = conforms({ type: isString, before: isObject, after: isObject });

export const isEdit = conforms({
    globalStyle: isStyle,
    brushStyle: nullOr(isStyle),
    faces: listOf(isFace),
    dismissed: listOf(isFace),
    regions: listOf(isTargetWith({ number: isFinite })),
    undoStack: listOf(isStep),
    redoStack: listOf(isStep),
});
