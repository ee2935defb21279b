import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, TOUCH_TARGET } from '../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';

// A screen: the header with its mint stripe, the content, and an optional mint bar at the foot.
// The header has room for two icon buttons as its `action`.
export default function Page({ title, subtitle, onBack, action, footer, children }) {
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
                <View style={styles.titles}>
                    <AppText
                        role="heading"
                        variant="title"
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.1}
                        style={[styles.title, subtitle && styles.smallTitle]}
                    >
                        {title}
                    </AppText>
                    {subtitle && (
                        <AppText
                            variant="bold"
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}
                            style={[styles.title, styles.subtitle]}
                        >
                            {subtitle}
                        </AppText>
                    )}
                </View>
                <View style={[styles.side, styles.right, action && styles.twoButtons]}>
                    {action}
                </View>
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
    twoButtons: { minWidth: 2 * TOUCH_TARGET },
    titles: { flexShrink: 1 },
    title: { color: palette.white, textAlign: 'center' },
    smallTitle: { fontSize: 20, lineHeight: 24 },
    subtitle: { fontSize: 13, lineHeight: 17 },
    content: { flex: 1 },
    footer: { backgroundColor: palette.mint },
});
