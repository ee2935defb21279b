import { StyleSheet, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';
import { palette, shared } from '../styles/theme';
import Progress from './Progress';

// Blocks the screen behind a spinner. It is a modal, and iOS would present a picker, sheet or alert
// on top of it and then lose both, so open none while it shows.
export default function BusyOverlay({ label }) {
    return (
        <Spinner visible spinnerKey="busy" overlayColor={palette.scrim}>
            <View style={[StyleSheet.absoluteFill, shared.centred]}>
                <Progress label={label} />
            </View>
        </Spinner>
    );
}
