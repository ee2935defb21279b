import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, TOUCH_TARGET } from '../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';

// A screen: the header with its mint stripe, the content, and an optional mint bar at the foot.
export default function Page({ title, onBack, action, footer, children }) {
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.page, !footer && { paddingBottom: insets.bottom }]}>
            <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
                <View style={styles.side}>
                    {onBack && (
                        <IconButton
                            label="Back"
                            icon="arrow-left"
                            color={palette.white}
                            onPress={onBack}
                        />
                    )}
                </View>
                <AppText
                    role="heading"
                    variant="title"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={styles.title}
                >
                    {title}
                </AppText>
                <View style={[styles.side, styles.right]}>{action}</View>
            </View>
            <View style={styles.content}>{children}</View>
            {footer && (
                <View style={[styles.footer, { paddingBottom: insets.bottom }]}>{footer}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.white },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 6,
        paddingBottom: 4,
        backgroundColor: palette.raspberry,
        borderBottomColor: palette.mint,
        borderBottomWidth: 10,
    },
    side: { flex: 1, flexDirection: 'row', minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
    right: { justifyContent: 'flex-end' },
    title: { flexShrink: 1, color: palette.white },
    content: { flex: 1 },
    footer: { backgroundColor: palette.mint },
});
