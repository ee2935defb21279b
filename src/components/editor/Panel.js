import { StyleSheet, View } from 'react-native';
import { shared } from '../../styles/theme';
import EditSummary from '../EditSummary';

// The two rows under the photo. They are as tall in every mode, so the photo stays where it is.
export default function Panel({ edit, controls, children }) {
    return (
        <View style={shared.readable}>
            <View style={[shared.row, styles.top]}>
                <EditSummary edit={edit} maxScale={1.2} />
                {controls}
            </View>
            <View style={[shared.row, styles.bottom]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    top: { minHeight: 52, gap: 4, paddingLeft: 12, paddingRight: 6, paddingTop: 4 },
    bottom: { minHeight: 64, gap: 0 },
});
