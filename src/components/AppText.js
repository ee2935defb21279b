import { StyleSheet, Text } from 'react-native';
import { fonts, palette } from '../styles/theme';

// All text in the app. `variant` is body, bold, title or small.
export default function AppText({ variant = 'body', style, ...props }) {
    return <Text style={[styles.body, styles[variant], style]} {...props} />;
}

const styles = StyleSheet.create({
    body: { fontFamily: fonts.regular, fontSize: 16, color: palette.charcoal },
    bold: { fontFamily: fonts.bold },
    title: { fontFamily: fonts.bold, fontSize: 25 },
    small: { fontSize: 14, color: palette.slate },
});
