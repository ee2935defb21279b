'worklet';
// A Style is { type, intensity, emoji }.

export const DEFAULT_STYLE = { type: 'blur', intensity: 7, emoji: '🙂' };

export const STYLE_NAMES = {
    blur: 'Blur',
    pixelate: 'Pixelate',
    bar: 'Black bar',
    emoji: 'Emoji cover',
};

export function hasIntensity(style) {
    return style.type === 'blur' || style.type === 'pixelate';
}

// Whether a style may leave any subject recognisable. For Pixelate that depends on the subject's size,
// so see weakCovers.js.
export function isWeak(style) {
    return style.type === 'blur' && style.intensity < 5;
}

// Names exactly what changes the picture, so it serves for comparing styles too.
export function describeStyle(style) {
    const name = STYLE_NAMES[style.type];
    if (style.type === 'bar') {
        return name;
    }
    return `${name} ${hasIntensity(style) ? style.intensity : style.emoji}`;
}
