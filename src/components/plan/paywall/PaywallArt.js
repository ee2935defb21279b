import clamp from 'lodash/clamp';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, shared } from '../../../styles/theme';
import useRoom from '../useRoom';
import BlockedPhoto from './BlockedPhoto';

const MARK = require('../../../../assets/icons/mark.png');

// The picture is this high on a phone, and takes up to twice that from what the rest leaves free.
const HEIGHT = 176;
const REST_OF_PAYWALL = 720;
const MARGIN = 32;

// Prints fanned out from the middle, the outermost first so that the middle one lies on top.
const PRINTS = [
    { place: -2, color: palette.slate },
    { place: 2, color: palette.deepRaspberry },
    { place: -1, color: palette.deepRaspberry },
    { place: 1, color: palette.charcoal },
    { place: 0, color: palette.raspberry },
];

const fanned = (place, scale) => [
    { scale },
    { translateX: place * 52 },
    { translateY: place * place * 5 },
    { rotate: `${place * 9}deg` },
    { scale: 1 - Math.abs(place) * 0.12 },
];

// A hand of prints, each with its face hidden, or the `photo` that waits to be saved.
export default function PaywallArt({ photo }) {
    const height = clamp(useRoom() - REST_OF_PAYWALL, HEIGHT, 2 * HEIGHT);
    const width = Math.min(useWindowDimensions().width, 2 * height);
    const photoRoom = { width: width - 2 * MARGIN, height: height - MARGIN };

    return (
        <View aria-hidden={!photo} style={[shared.centred, styles.stage, { height }]}>
            <View style={styles.block} />
            {photo ? (
                <BlockedPhoto photo={photo} room={photoRoom} style={styles.frame} />
            ) : (
                PRINTS.map(({ place, color }) => (
                    <View
                        key={place}
                        style={[
                            styles.frame,
                            styles.print,
                            { backgroundColor: color, transform: fanned(place, height / HEIGHT) },
                        ]}
                    >
                        <Image source={MARK} style={styles.portrait} />
                    </View>
                ))
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { overflow: 'hidden' },
    block: {
        position: 'absolute',
        left: -40,
        right: -40,
        top: -120,
        height: 236,
        backgroundColor: palette.mint,
        transform: [{ rotate: '-7deg' }],
    },
    print: { position: 'absolute', width: 100, height: 124 },
    frame: {
        borderRadius: 20,
        borderWidth: 4,
        borderColor: palette.white,
        overflow: 'hidden',
        boxShadow: '0 3px 8px rgba(52, 46, 55, 0.3)',
    },
    portrait: { position: 'absolute', left: -36, top: -20, width: 164, height: 164 },
});
