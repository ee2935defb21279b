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

export const shared = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    centred: { alignItems: 'center', justifyContent: 'center' },
    // A page's content: a column that stays readable on a tablet.
    column: { width: '100%', maxWidth: 600, alignSelf: 'center', padding: 16, gap: 12 },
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
