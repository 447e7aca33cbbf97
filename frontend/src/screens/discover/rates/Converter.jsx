import { useState } from 'react';
import { View } from 'react-native';
import { parseDecimal } from '@sarsarti/rules/money.js';
import { formatMoney, formatNumber, localizeDigits } from '@sarsarti/rules/numbers.js';
import { convertFromRupees, convertToRupees } from '@sarsarti/rules/rates/prices.js';
import { useFieldStyles } from '../../../components/form/fieldStyles.js';
import ThemedTextInput from '../../../components/form/ThemedTextInput.jsx';
import IconAction from '../../../components/IconAction.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { createStyleHook } from '../../../theme/theme.js';

const MAX_AMOUNT_LENGTH = 12;

/** Converts an amount of `unitLabel` to rupees or, in the `fromRupees` direction, the reverse. */
export default function Converter({
  quote,
  unitLabel,
  initialAmounts,
  direction,
  onDirectionChange,
}) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { t, language } = useLocale();
  const [textByDirection, setTextByDirection] = useState({});
  const [isFocused, setIsFocused] = useState(false);

  const isToRupees = direction === 'toRupees';
  const inputUnit = isToRupees ? unitLabel : t('rates.rupees');
  const text = textByDirection[direction] ?? localizeDigits(initialAmounts[direction], language);
  const amount = parseDecimal(text.trim() || '0');

  function formatResult() {
    if (isToRupees) return formatMoney(convertToRupees(amount, quote), language);
    const quantity = convertFromRupees(amount, quote);
    return `${formatNumber(quantity.round(quantity.lt(1) ? 4 : 2), language)} ${unitLabel}`;
  }

  return (
    <View style={styles.row}>
      <View
        style={[
          fieldStyles.box,
          styles.field,
          isFocused && fieldStyles.focused,
          !amount && fieldStyles.invalid,
        ]}
      >
        <ThemedTextInput
          variant="subtitle"
          aria-label={t('rates.amount', { unit: inputUnit })}
          value={text}
          inputMode="decimal"
          enterKeyHint="done"
          maxLength={MAX_AMOUNT_LENGTH}
          selectTextOnFocus
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onChangeText={(newText) =>
            setTextByDirection({ ...textByDirection, [direction]: newText })
          }
          style={styles.input}
        />
        <Typography variant="captionStrong" color="muted" aria-hidden>
          {inputUnit}
        </Typography>
      </View>
      <IconAction
        icon="swap-horizontal"
        color="secondary"
        label={t('rates.swap')}
        hasHaptics
        onPress={() => onDirectionChange(isToRupees ? 'fromRupees' : 'toRupees')}
      />
      {amount ? (
        <Typography
          role="status"
          aria-live="polite"
          variant="headline"
          align="right"
          style={styles.result}
        >
          {formatResult()}
        </Typography>
      ) : (
        <Typography role="alert" aria-live="polite" variant="caption" color="red">
          {t('rates.invalidAmount')}
        </Typography>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ touchSize }) => ({
  // A result that does not fit beside the field wraps under it.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 4 },
  field: {
    flexGrow: 1,
    flexBasis: 120,
    paddingRight: 10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    flex: 1,
    minHeight: touchSize,
    paddingLeft: 10,
    paddingVertical: 0,
  },
  result: { flexGrow: 1, minWidth: 124 },
}));
