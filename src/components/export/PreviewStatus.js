import { ActivityIndicator } from 'react-native';
import { palette } from '../../styles/theme';
import { messageOf } from '../../utilities/UserError';
import Banner from '../Banner';

// Stands in for a preview that is still being drawn, or that could not be.
export default function PreviewStatus({ error }) {
    return error ? (
        <Banner message={messageOf(error, "Couldn't draw the preview")} />
    ) : (
        <ActivityIndicator aria-label="Drawing the preview" color={palette.white} />
    );
}
