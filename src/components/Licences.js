import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import thirdParty from '../../generated/notices';
import { palette, shared } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function Notice({ name, licence, text }) {
    const [isOpen, setOpen] = useState(false);
    return (
        <View style={styles.notice}>
            <Touchable
                aria-label={`${name}, ${licence}`}
                aria-expanded={isOpen}
                style={[shared.row, styles.heading]}
                onPress={() => setOpen(!isOpen)}
            >
                <View style={shared.fill}>
                    <AppText variant="bold">{name}</AppText>
                    <AppText variant="small">{licence}</AppText>
                </View>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={palette.slate} />
            </Touchable>
            {isOpen &&
                text.map((paragraph, position) => (
                    <AppText key={position} selectable variant="small" style={styles.paragraph}>
                        {thirdParty.paragraphs[paragraph]}
                    </AppText>
                ))}
        </View>
    );
}

// The third-party work in this build, as scripts/notices.js found it. A tap shows the terms.
export default function Licences() {
    return (
        <FlatList
            data={thirdParty.notices}
            keyExtractor={({ name }) => name}
            renderItem={({ item }) => <Notice {...item} />}
            initialNumToRender={20}
            ListHeaderComponent={
                <AppText style={styles.paragraph}>Face Blur includes this work by others.</AppText>
            }
            contentContainerStyle={[shared.column, styles.list]}
        />
    );
}

const styles = StyleSheet.create({
    list: { gap: 0 },
    notice: { borderTopColor: palette.grey, borderTopWidth: 1 },
    heading: { paddingVertical: 8 },
    paragraph: { marginBottom: 12 },
});
