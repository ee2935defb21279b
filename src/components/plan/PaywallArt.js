import { Image, StyleSheet, View } from 'react-native';
import { palette, shared } from '../../styles/theme';

const MARK = require('../../../assets/icons/mark.png');

// Prints fanned out from the middle, the outermost first so that the middle one lies on top.
const PRINTS = [
    { place: -2, color: palette.slate },
    { place: 2, color: palette.deepRaspberry },
    { place: -1, color: palette.deepRaspberry },
    { place: 1, color: palette.charcoal },
    { place: 0, color: palette.raspberry },
];

const fanned = (place) => [
    { translateX: place * 58 },
    { translateY: place * place * 5 - 4 },
    { rotate: `${place * 9}deg` },
    { scale: 1 - Math.abs(place) * 0.12 },
];

// Decoration: a hand of photos, each with its face hidden.
export default function PaywallArt() {
    return (
        <View aria-hidden style={[shared.centred, styles.stage]}>
            {PRINTS.map(({ place, color }) => (
                <View
                    key={place}
                    style={[styles.print, { backgroundColor: color, transform: fanned(place) }]}
                >
                    <Image source={MARK} style={styles.portrait} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { height: 136 },
    print: {
        position: 'absolute',
        width: 100,
        height: 124,
        borderRadius: 20,
        borderWidth: 4,
        borderColor: palette.white,
        overflow: 'hidden',
    },
    portrait: { position: 'absolute', left: -52, top: -26, width: 196, height: 196 },
});
