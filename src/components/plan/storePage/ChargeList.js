import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../plans/dates';
import { PLAN_NAMES } from '../../../plans/statusWording';
import { shared } from '../../../styles/theme';
import AppText from '../../AppText';
import FactRow from './FactRow';

// What getCharges() gave, newest first.
export default function ChargeList({ charges }) {
    const rows = charges.map(({ planId, price, at }, index) => (
        <FactRow key={index} label={`${formatDate(at)} · ${PLAN_NAMES[planId]}`} value={price} />
    ));
    return (
        <View style={[shared.card, rows.length > 0 && styles.withRows]}>
            <AppText role="heading" variant="bold">
                Past charges
            </AppText>
            {rows.length ? (
                <View role="list" aria-label="Past charges">
                    {rows.reverse()}
                </View>
            ) : (
                <AppText variant="small">Nothing has been charged.</AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    withRows: { paddingBottom: 4 },
});
