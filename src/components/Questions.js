import { useActionSheet } from '@expo/react-native-action-sheet';
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import input from '../api/input';
import { fonts, palette, shared } from '../styles/theme';
import { useStrayTapGuard } from './StrayTapGuard';

export const AskContext = createContext(null);
export const IsAskingContext = createContext(false);

// Lets its children put a question in an action sheet, with useAsk.
export default function Questions({ children }) {
    const { showActionSheetWithOptions } = useActionSheet();
    const insets = useSafeAreaInsets();
    const { shield } = useStrayTapGuard();
    const [isAsking, setAsking] = useState(false);

    const ask = useLatestCallback(async ({ title, options, destructive, cancel }) => {
        // The sheet would never answer a second question that is put while it opens.
        if (isAsking) {
            return cancel;
        }
        const sheet = {
            title,
            options,
            destructiveButtonIndex: options.indexOf(destructive),
            cancelButtonIndex: options.indexOf(cancel),
            destructiveColor: palette.deepRaspberry,
            containerStyle: { ...styles.sheet, paddingBottom: insets.bottom + 8 },
            titleTextStyle: styles.title,
            textStyle: styles.option,
        };
        shield();
        setAsking(true);
        // The sheet ignores Android's Back while it slides, which must not then reach the screens.
        const releaseBack = input.onBack(() => {});
        const index = await new Promise((resolve) => showActionSheetWithOptions(sheet, resolve));
        releaseBack();
        shield();
        setAsking(false);
        return options[index] ?? cancel;
    });

    // A modal would lie over the stray-tap shield, so the sheet is none, and `inert` keeps a
    // browser's keyboard focus out of the screen behind it.
    return (
        <View inert={isAsking} style={shared.fill}>
            <AskContext value={ask}>
                <IsAskingContext value={isAsking}>{children}</IsAskingContext>
            </AskContext>
        </View>
    );
}

const styles = StyleSheet.create({
    sheet: { paddingHorizontal: 12, paddingTop: 8, ...shared.readable, ...shared.sheet },
    title: { fontFamily: fonts.bold, fontSize: 18, color: palette.charcoal },
    option: { fontFamily: fonts.regular, fontSize: 16, color: palette.charcoal },
});
