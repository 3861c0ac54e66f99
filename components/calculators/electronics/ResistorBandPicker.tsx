import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { useShownInputs } from '@/components/calculator/CalculatorForm';
import { AppText } from '@/components/ui/AppText';
import { FittedText } from '@/components/ui/FittedText';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useCalculatorSession, useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { createStylesHook, useTheme } from '@/context/theme-context';
import type { BandColor } from '@/lib/calculators/electronics/color-code';
import type { ChoiceInput } from '@/lib/calculators/inputs/input';
import { getModeInputs } from '@/lib/calculators/inputs/input-group';
import { Drawing, DRAWING_WIDTH, MAX_DRAWING_WIDTH } from '../Drawing';
import { BAND_FILLS, BandedResistor, getBandOffset } from './BandedResistor';
import { Wire } from './CircuitSymbols';

type Band = { key: string; color: BandColor; input: ChoiceInput<unknown>; isEditable: boolean };

export const BAND_KEYS = [
  'firstDigitColor',
  'secondDigitColor',
  'thirdDigitColor',
  'multiplierColor',
  'toleranceColor',
];

const SCALE = 1.2;
const CENTER = { x: DRAWING_WIDTH / 2, y: 42 };
const HEIGHT = 104;
const TOUCH_WIDTH = 40;

function useBands(): Band[] {
  const { inputs } = useCalculatorSession();
  const shownInputs = useShownInputs();
  const bandInputs = { ...inputs, ...getModeInputs(inputs.mode, 'colorsToValue') };
  const colorsText = useSessionState(({ evaluation }) =>
    evaluation.status === 'ok' ? evaluation.outputs.bandColors.value : undefined,
  );
  const colors = (colorsText?.split(' ') ?? []) as BandColor[];
  const keys = BAND_KEYS.filter((key) => colors.length === BAND_KEYS.length || key !== 'thirdDigitColor');
  return colors.flatMap((color, index) => {
    const key = keys[index];
    const input = bandInputs[key];
    return input.type === 'choice' ? [{ key, color, input, isEditable: key in shownInputs }] : [];
  });
}

function toPercent(x: number): `${number}%` {
  return `${(100 * x) / DRAWING_WIDTH}%`;
}

function Swatch({ color }: { color: BandColor }): ReactNode {
  return <View style={[useStyles().swatch, { backgroundColor: BAND_FILLS[color] }]} />;
}

function BandTile({ band, onPress }: { band: Band; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { translate, formatText } = useFormatter();
  const meaning = band.input.getOptionDetail?.(band.color);
  const [role, colorName] = [translate(`inputs.${band.key}`), translate(`options.${band.color}`)];
  const content = (
    <>
      <Swatch color={band.color} />
      <FittedText variant="label" text={colorName} style={styles.text} />
      {meaning && (
        <FittedText variant="caption" color="secondaryText" text={formatText(meaning)} style={styles.text} />
      )}
    </>
  );
  return band.isEditable ? (
    <Touchable label={`${role}, ${colorName}`} onPress={onPress} style={[styles.tile, styles.button]}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.tile}>
      {content}
    </View>
  );
}

function SwatchSheet({ band, onClose }: { band: Band; onClose: () => void }): ReactNode {
  const { input } = band;
  const { setFormValues } = useCalculatorSession();
  const { translate, formatText } = useFormatter();
  const options = input.options.map((color) => ({
    id: color,
    label: formatText(input.getOptionLabel(color)),
    value: input.getOptionDetail && formatText(input.getOptionDetail(color)),
    leading: <Swatch color={color as BandColor} />,
  }));
  return (
    <OptionSheet
      title={translate(`inputs.${band.key}`)}
      options={options}
      selectedId={band.color}
      onSelect={(color) => setFormValues({ [band.key]: color })}
      onClose={onClose}
    />
  );
}

/** The resistor of the current result. Pressing a band or its tile opens that band's colors. */
export function ResistorBandPicker(): ReactNode {
  const styles = useStyles();
  const { chartColors } = useTheme();
  const { translate } = useFormatter();
  const bands = useBands();
  const [openBand, setOpenBand] = useState<Band>();
  const getBandX = (index: number): number => CENTER.x + SCALE * getBandOffset(index, bands.length);
  const leaders = bands.map(
    (_, index) =>
      `M${getBandX(index)} ${CENTER.y} V86 L${((index + 0.5) * DRAWING_WIDTH) / bands.length} ${HEIGHT}`,
  );

  return (
    <View style={styles.picker}>
      <View>
        <Drawing height={HEIGHT} label={bands.map(({ color }) => translate(`options.${color}`)).join(', ')}>
          <Wire path={`M1 ${CENTER.y} H${DRAWING_WIDTH - 1}`} />
          <Path d={leaders.join(' ')} fill="none" stroke={chartColors.gray} />
          <BandedResistor {...CENTER} scale={SCALE} bandColors={bands.map((band) => band.color)} />
        </Drawing>
        {bands.map(
          (band, index) =>
            band.isEditable && (
              // The tiles below offer the same action to screen readers.
              <Touchable
                key={band.key}
                aria-hidden
                focusable={false}
                label={translate(`inputs.${band.key}`)}
                onPress={() => setOpenBand(band)}
                style={[styles.bandTarget, { left: toPercent(getBandX(index) - TOUCH_WIDTH / 2) }]}
              >
                {null}
              </Touchable>
            ),
        )}
      </View>
      <View style={styles.tiles}>
        {bands.map((band) => (
          <BandTile key={band.key} band={band} onPress={() => setOpenBand(band)} />
        ))}
      </View>
      <AppText variant="caption" color="secondaryText" style={[styles.text, styles.hint]}>
        {translate('labels.readingDirection')}
      </AppText>
      {openBand && <SwatchSheet band={openBand} onClose={() => setOpenBand(undefined)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, chartColors }) => ({
  picker: { width: '100%', maxWidth: MAX_DRAWING_WIDTH, alignSelf: 'center' },
  bandTarget: { position: 'absolute', top: 0, bottom: 0, width: toPercent(TOUCH_WIDTH) },
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  tile: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  button: {
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  swatch: { width: 32, height: 20, borderRadius: 6, borderWidth: 1, borderColor: chartColors.gray },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  hint: { marginTop: SPACING.md },
}));
