import mapValues from 'lodash/mapValues';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import input from '../../../api/input';
import { describeOffer } from '../../../plans/offerWording';
import PlanOption from './PlanOption';

const KEY_STEPS = { ' ': 0, ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

// The plans as a radio group. On a keyboard, Space chooses and the arrows move the choice.
export default function PlanChoice({ plans, chosenId, heldPlan, disabled, onChoose }) {
    const options = useRef({});
    const choosable = plans.map(({ id }) => id).filter((id) => id !== heldPlan);

    const keysFrom = (fromId) =>
        mapValues(KEY_STEPS, (step) => () => {
            const id = choosable.at((choosable.indexOf(fromId) + step) % choosable.length);
            onChoose(id);
            options.current[id].focus();
        });

    return (
        <View role="radiogroup" aria-label="Plans" style={styles.group}>
            {plans.map((plan) => (
                <PlanOption
                    key={plan.id}
                    ref={(option) => {
                        options.current[plan.id] = option;
                    }}
                    plan={plan}
                    note={plan.id === heldPlan ? 'Your current plan' : describeOffer(plan, plans)}
                    checked={plan.id === chosenId}
                    held={plan.id === heldPlan}
                    disabled={disabled}
                    onPress={() => onChoose(plan.id)}
                    {...(!disabled && plan.id !== heldPlan && input.keys(keysFrom(plan.id)))}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: 8 },
});
