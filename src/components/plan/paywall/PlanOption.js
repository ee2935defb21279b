import { StyleSheet, View } from 'react-native';
import { palette, shared } from '../../../styles/theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import Touchable from '../../Touchable';

// One of getPlans()'s plans, as a radio. The billed price is the largest thing on it.
export default function PlanOption({ plan, note, checked, held, disabled, ...props }) {
    const { title, price, period } = plan;
    const billing = period ? `a ${period}` : 'once';

    return (
        <Touchable
            role="radio"
            aria-checked={checked}
            aria-label={`${title}, ${price} ${billing}. ${note}`}
            disabled={disabled || held}
            style={[shared.row, styles.option, checked && styles.checkedOption]}
            {...props}
        >
            <View style={[shared.centred, styles.dot, checked && styles.checkedDot]}>
                {checked && <Icon name="check" size={15} color={palette.white} />}
            </View>
            <View style={styles.name}>
                <AppText variant="bold" style={styles.title}>
                    {title}
                </AppText>
                <AppText variant="small">{note}</AppText>
            </View>
            <View style={styles.cost}>
                <AppText variant="bold" style={styles.price}>
                    {price}
                </AppText>
                <AppText variant="small">{billing}</AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    option: {
        flexWrap: 'wrap',
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: 10,
        borderWidth: 2,
        borderColor: palette.grey,
    },
    checkedOption: { borderColor: palette.raspberry, backgroundColor: palette.blush },
    dot: { width: 24, height: 24, borderRadius: 12, borderWidth: 2, borderColor: palette.slate },
    checkedDot: { borderColor: palette.raspberry, backgroundColor: palette.raspberry },
    name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
    title: { fontSize: 18 },
    cost: { alignItems: 'flex-end', marginLeft: 'auto' },
    price: { fontSize: 22 },
});
