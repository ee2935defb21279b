import { shared } from '../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ label, icon, color, size = 24, style, ...props }) {
    return (
        <Touchable aria-label={label} style={[shared.centred, style]} {...props}>
            <Icon name={icon} size={size} color={color} />
        </Touchable>
    );
}
