import { StyleSheet } from 'react-native';

export const palette = {
    raspberry: '#E41366',
    // Raspberry as text on off-white or mint, where the brand shade is short of 4.5:1.
    deepRaspberry: '#B80D51',
    mint: '#94FEEC',
    paleMint: '#E2FFFA',
    blush: '#FDE7F0',
    charcoal: '#342E37',
    slate: '#655E69',
    offWhite: '#F5F5F5',
    grey: '#DDDDDD',
    white: '#FFFFFF',
    scrim: 'rgba(52, 46, 55, 0.55)',
};

export const fonts = { regular: 'DMSans_400Regular', bold: 'DMSans_700Bold' };

// The smallest thing a thumb can hit, in points.
export const TOUCH_TARGET = 44;

// As wide as the screen, but no wider than stays readable on a tablet.
const readable = { width: '100%', maxWidth: 600, alignSelf: 'center' };

export const shared = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    centred: { alignItems: 'center', justifyContent: 'center' },
    readable,
    column: { ...readable, padding: 16, gap: 12 },
    card: {
        backgroundColor: palette.white,
        borderColor: palette.grey,
        borderWidth: 1,
        borderRadius: 10,
        padding: 14,
        gap: 10,
    },
    sheet: {
        borderColor: palette.raspberry,
        borderWidth: 3,
        borderBottomWidth: 0,
        borderTopLeftRadius: 32,
        borderTopRightRadius: 32,
    },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
});
