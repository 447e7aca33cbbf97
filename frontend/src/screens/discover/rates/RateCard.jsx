// The selected rate, with its converter and history.
import { useState } from 'react';
import { View } from 'react-native';
import PillChoice from '../../../components/form/PillChoice.jsx';
import IconAction from '../../../components/IconAction.jsx';
import Panel from '../../../components/Panel.jsx';
import Typography from '../../../components/Typography.jsx';
import { togglePin, usePinnedCodes } from '../../../state/rates.js';
import { createStyleHook } from '../../../theme/theme.js';
import Converter from './Converter.jsx';
import HistoryChart from './HistoryChart.jsx';
import RateMark from './RateMark.jsx';
import { RATE_VIEWS } from './rateViews.js';
import { useRateFormats } from './useRateFormats.js';

function PinButton({ rate }) {
  const styles = useStyles();
  const { t, getName } = useRateFormats();
  const isPinned = usePinnedCodes().includes(rate.code);
  return (
    <IconAction
      role="checkbox"
      aria-checked={isPinned}
      label={t('rates.pin', { name: getName(rate) })}
      icon={isPinned ? 'pin' : 'pin-outline'}
      color={isPinned ? 'accent' : 'muted'}
      hasHaptics
      onPress={() => togglePin(rate.code)}
      style={styles.pin}
    />
  );
}

export default function RateCard({ rate }) {
  const styles = useStyles();
  const formats = useRateFormats();
  const [direction, setDirection] = useState('toRupees');
  const [unitIndex, setUnitIndex] = useState(0);
  const view = RATE_VIEWS[rate.kind];
  const units = view.listUnits(rate, formats);
  const unit = units[unitIndex];
  const field = unit.fields[direction];

  return (
    <Panel style={styles.card}>
      <View style={styles.header}>
        <RateMark code={rate.code} />
        <Typography
          role="heading"
          aria-level={2}
          variant="bodyStrong"
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {formats.getName(rate)}
        </Typography>
        {units.length > 1 && (
          <PillChoice
            label={formats.t('rates.unit')}
            options={units.map(({ label }, index) => ({ value: index, label }))}
            value={unitIndex}
            onChange={setUnitIndex}
          />
        )}
        {view.canPin && <PinButton rate={rate} />}
      </View>
      {rate[field] === null ? (
        <Typography color="secondary">{formats.t('rates.notPublishedDetail')}</Typography>
      ) : (
        <Converter
          quote={{ price: rate[field], unitCount: unit.count }}
          unitLabel={unit.label}
          initialAmounts={view.initialAmounts}
          direction={direction}
          onDirectionChange={setDirection}
        />
      )}
      <HistoryChart rate={rate} field={rate.kind === 'forex' ? field : 'price'} />
    </Panel>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  card: { paddingTop: 8, paddingBottom: 14, gap: 6, borderRadius: radii.large },
  header: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
  pin: { marginRight: -10 },
}));
