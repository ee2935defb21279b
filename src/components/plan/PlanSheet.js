import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { palette } from '../../styles/theme';
import IconButton from '../IconButton';
import Page from '../Page';
import useRoom from './useRoom';

// With less room than this, a fixed foot would hide the content, so it scrolls with it.
const ROOM_FOR_FOOT = 520;

// The frame of the Paywall and of the store's page: a title, Close, content that scrolls, a foot.
export default function PlanSheet({ title, foot, children }) {
    const navigation = useNavigation();
    const isCramped = useRoom() < ROOM_FOR_FOOT;

    // Does nothing once the sheet is on its way out, so a double tap closes one screen.
    const close = () => navigation.isFocused() && navigation.goBack();

    return (
        <Page
            title={title}
            action={<IconButton label="Close" icon="x" color={palette.white} onPress={close} />}
            footer={!isCramped && foot}
        >
            <ScrollView>
                {children}
                {isCramped && foot}
            </ScrollView>
        </Page>
    );
}
