import { useActionSheet } from '@expo/react-native-action-sheet';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, palette, shared } from '../styles/theme';

// Returns `ask({ title, options, destructive, cancel })`, which resolves with the chosen option.
export default function useAsk() {
    const { showActionSheetWithOptions } = useActionSheet();
    const insets = useSafeAreaInsets();

    return ({ title, options, destructive, cancel }) =>
        new Promise((resolve) =>
            showActionSheetWithOptions(
                {
                    title,
                    options,
                    destructiveButtonIndex: options.indexOf(destructive),
                    cancelButtonIndex: options.indexOf(cancel),
                    destructiveColor: palette.deepRaspberry,
                    containerStyle: { ...styles.sheet, paddingBottom: insets.bottom + 8 },
                    titleTextStyle: styles.title,
                    textStyle: styles.option,
                    useModal: true,
                },
                (index) => resolve(options[index] ?? cancel),
            ),
        );
}

const styles = StyleSheet.create({
    sheet: {
        paddingHorizontal: 12,
        paddingTop: 8,
        ...shared.sheet,
    },
    title: { fontFamily: fonts.bold, fontSize: 18, color: palette.charcoal },
    option: { fontFamily: fonts.regular, fontSize: 16, color: palette.charcoal },
});
