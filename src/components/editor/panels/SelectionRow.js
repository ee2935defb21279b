import { StyleSheet } from 'react-native';
import { isFace } from '../../../editing/covers';
import { nameOf } from '../../../editing/wording';
import AppText from '../../AppText';
import { MAX_TEXT_SCALE } from './Panel';
import PanelButton from './PanelButton';

// Each is [label, icon, action type].
const SHOW = ['Show', 'eye', 'toggleFace'];
const HIDE = ['Hide', 'eye-off', 'toggleFace'];
const FOR_FACES = [
    ['Only this one', 'user-check', 'showOnly'],
    ['Not a face', 'user-x', 'dismissFace'],
];
const FOR_REGIONS = [
    ['Delete', 'trash-2', 'deleteRegion'],
    ['Duplicate', 'copy', 'duplicate'],
];
const FOR_BOTH = [
    ['Restyle', 'sliders', 'openStyles'],
    ['Deselect', 'x', 'deselect'],
];

// What can be done with the selected face or region. The strip already shows which face that is.
export default function SelectionRow({ editor }) {
    const { edit, selected, dispatch } = editor;
    const own = isFace(selected) ? [selected.enabled ? SHOW : HIDE, ...FOR_FACES] : FOR_REGIONS;
    return (
        <>
            {!isFace(selected) && (
                <AppText variant="bold" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.name}>
                    {nameOf(edit, selected.id)}
                </AppText>
            )}
            {[...own, ...FOR_BOTH].map(([label, icon, type]) => (
                <PanelButton
                    key={type}
                    label={label}
                    icon={icon}
                    onPress={() => dispatch({ type, id: selected.id })}
                />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    name: { flexShrink: 100, paddingHorizontal: 8, fontSize: 14 },
});
