import { isZoomed } from '../../editing/viewport';
import { palette } from '../../styles/theme';
import IconButton from '../IconButton';

export default function HeaderButtons({ camera, onShowOriginal }) {
    return (
        <>
            {isZoomed(camera.view, camera.stage) && (
                <IconButton
                    label="Fit to screen"
                    icon="minimize"
                    color={palette.white}
                    onPress={() => camera.move({ type: 'fit' })}
                />
            )}
            <IconButton
                label="Hold to see the original"
                icon="image"
                color={palette.white}
                onPressIn={() => onShowOriginal(true)}
                onPressOut={() => onShowOriginal(false)}
                // Without this handler, a browser answers a long press with its own menu.
                onLongPress={() => onShowOriginal(true)}
            />
        </>
    );
}
