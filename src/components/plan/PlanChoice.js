import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PlanOption from './PlanOption';

const KEY_STEPS = { ' ': 0, ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

// The plans as a radio group. On a keyboard, Space chooses and the arrows move the choice.
export default function PlanChoice({ plans, chosenId, heldPlan, disabled, onChoose }) {
    const options = useRef({});
    const choosable = plans.map(({ id }) => id).filter((id) => id !== heldPlan);

    function onKeyDown(event, fromId) {
        const step = KEY_STEPS[event.nativeEvent.key];
        if (step !== undefined && !disabled) {
            event.preventDefault();
            const id = choosable.at((choosable.indexOf(fromId) + step) % choosable.length);
            onChoose(id);
            options.current[id].focus();
        }
    }

    return (
        <View role="radiogroup" aria-label="Plans" style={styles.group}>
            {plans.map((plan) => (
                <PlanOption
                    key={plan.id}
                    ref={(option) => {
                        options.current[plan.id] = option;
                    }}
                    plan={plan}
                    checked={plan.id === chosenId}
                    held={plan.id === heldPlan}
                    disabled={disabled}
                    onPress={() => onChoose(plan.id)}
                    onKeyDown={(event) => onKeyDown(event, plan.id)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: 8 },
});
