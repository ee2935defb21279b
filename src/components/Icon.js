import Feather from '@expo/vector-icons/Feather';
import { palette } from '../styles/theme';

// A Feather icon. It is decoration: the control around it carries the name.
export default function Icon({ name, size = 20, color = palette.charcoal }) {
    return <Feather aria-hidden name={name} size={size} color={color} />;
}
