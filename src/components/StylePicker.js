import { StyleSheet, View } from 'react-native';
import { hasIntensity, isWeak, STYLE_NAMES } from '../editing/styles';
import { WEAK_STYLE } from '../editing/wording';
import { palette, shared } from '../styles/theme';
import AppText from './AppText';
import Choice from './Choice';
import EmojiPicker from './EmojiPicker';
import StepSlider from './StepSlider';

const ICONS = { blur: 'droplet', pixelate: 'grid', bar: 'minus-square', emoji: 'smile' };

// The four styles and what each can be tuned by. `onPreview` follows the slider while it is dragged.
// `warns` says that the subject may stay recognisable.
export default function StylePicker({ style, warns = isWeak(style), onPreview, onChange }) {
    return (
        <View>
            <View role="radiogroup" aria-label="Kind of cover" style={styles.kinds}>
                {Object.entries(STYLE_NAMES).map(([type, name]) => (
                    <Choice
                        key={type}
                        label={name}
                        icon={ICONS[type]}
                        isChosen={type === style.type}
                        onPress={() => onChange({ ...style, type })}
                    />
                ))}
            </View>
            <View style={styles.tuning}>
                {hasIntensity(style) && (
                    <View style={shared.row}>
                        <AppText
                            variant="bold"
                            maxFontSizeMultiplier={1.4}
                            style={styles.intensity}
                        >
                            Intensity {style.intensity}
                        </AppText>
                        <StepSlider
                            label="Intensity"
                            value={style.intensity}
                            min={1}
                            max={10}
                            onSlide={(intensity) => onPreview({ ...style, intensity })}
                            onChange={(intensity) => onChange({ ...style, intensity })}
                        />
                    </View>
                )}
                {warns && hasIntensity(style) && (
                    <AppText
                        role="alert"
                        variant="bold"
                        maxFontSizeMultiplier={1.4}
                        style={styles.warning}
                    >
                        {WEAK_STYLE}
                    </AppText>
                )}
                {style.type === 'bar' && (
                    <AppText variant="small" style={styles.note}>
                        Solid black. Nothing shows through.
                    </AppText>
                )}
                {style.type === 'emoji' && (
                    <EmojiPicker
                        value={style.emoji}
                        onChange={(emoji) => onChange({ ...style, emoji })}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    kinds: { flexDirection: 'row', gap: 6 },
    // Tall enough for any of its contents, so that the photo above never jumps.
    tuning: { minHeight: 66 },
    intensity: { minWidth: 96 },
    warning: { color: palette.deepRaspberry, fontSize: 13, textAlign: 'center' },
    note: { marginTop: 14, textAlign: 'center' },
});
