import { useWindowDimensions, View } from 'react-native';
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import {
  findLastCheckedRate,
  getHeadlinePrice,
  isRateStale,
} from '@sarsarti/rules/rates/prices.js';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import Typography from '../../../components/Typography.jsx';
import { useNowMs } from '../../../state/clock.js';
import { usePinnedCodes } from '../../../state/rates.js';
import { createStyleHook } from '../../../theme/theme.js';
import { useIsLargeText } from '../../../utils/largeText.js';
import RateCaption from './RateCaption.jsx';
import RateMark from './RateMark.jsx';
import { describeChange, RATE_VIEWS } from './rateViews.js';
import { useRateFormats } from './useRateFormats.js';

const MAX_CELL_FONT_SCALE = 1.6;

function Cell({ width, ...props }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CELL_FONT_SCALE);
  return (
    <Typography
      align="right"
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={{ minWidth: width * fontScale }}
      {...props}
    />
  );
}

/** `children` with `cells` to their right or, at a large text size, below them. */
function TableLine({ cells, style, children }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.line, !isLargeText && styles.group, style]}>
      <View style={[styles.group, !isLargeText && styles.fill]}>{children}</View>
      <View style={[styles.group, styles.cells]}>{cells}</View>
    </View>
  );
}

/** Returns `{ text, label, variant, color }` for each price cell of a row. */
function listCells(rate, { t, formatPrice }) {
  if (getHeadlinePrice(rate) === null) {
    const text = t('rates.notPublished');
    return [{ text, label: text, color: 'muted' }];
  }
  return RATE_VIEWS[rate.kind].columns.map(({ field, labelKey, isMain }) => {
    const text = formatPrice(rate[field], rate.kind);
    return { text, label: `${t(labelKey)} ${text}`, variant: isMain ? 'bodyStrong' : 'body' };
  });
}

function RateRow({ rate, isPinned, isSelected, isOutdated, onPress }) {
  const styles = useStyles();
  const formats = useRateFormats();
  const { t, formatShortDate } = formats;
  const view = RATE_VIEWS[rate.kind];
  const { title, caption } = view.describeRow(rate, formats);
  const change = view.hasChangeInRows ? describeChange(rate, formats) : null;
  const cells = listCells(rate, formats);
  const staleNote = isOutdated && t('rates.lastUpdated', { date: formatShortDate(rate.checkedAt) });
  const spokenParts = [
    title,
    caption,
    ...cells.map((cell) => cell.label),
    change?.label,
    staleNote,
    isPinned && t('rates.pinned'),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      pressedScale={0.98}
      onPress={onPress}
    >
      <TableLine
        style={styles.row}
        cells={cells.map(({ text, label, ...textProps }) => (
          <Cell key={label} width={view.columnWidth} {...textProps}>
            {text}
          </Cell>
        ))}
      >
        <RateMark code={rate.code} />
        <View style={styles.name}>
          <View style={styles.title}>
            <Typography variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
              {title}
            </Typography>
            {isPinned && <Icon name="pin" size={14} color="accent" />}
          </View>
          <RateCaption text={caption} change={change} />
          {staleNote && (
            <Typography variant="caption" color="flame">
              {staleNote}
            </Typography>
          )}
        </View>
      </TableLine>
    </Touchable>
  );
}

export default function RateTable({ rates, selectedCode, onSelect }) {
  const styles = useStyles();
  const formats = useRateFormats();
  const pinnedCodes = usePinnedCodes();
  const nowMs = useNowMs();
  const lastCheckedRate = findLastCheckedRate(rates);
  const { kind, checkedAt } = lastCheckedRate;
  const view = RATE_VIEWS[kind];
  // The screen's notice covers the rates of the newest date; an older one says so itself.
  const isOutdated = (rate) =>
    isRateStale(rate, nowMs) && toNepalDate(rate.checkedAt) < toNepalDate(checkedAt);

  return (
    <View>
      <TableLine
        cells={view.columns.map(({ labelKey }) => (
          <Cell key={labelKey} width={view.columnWidth} variant="caption" color="muted" aria-hidden>
            {formats.t(labelKey)}
          </Cell>
        ))}
      >
        <Typography variant="caption" color="muted" style={styles.fill}>
          {view.describeTable(lastCheckedRate, formats)}
        </Typography>
      </TableLine>
      <View role="radiogroup" aria-label={formats.t(`rates.titles.${kind}`)}>
        {rates.map((rate) => (
          <RateRow
            key={rate.code}
            rate={rate}
            isPinned={pinnedCodes.includes(rate.code)}
            isSelected={rate.code === selectedCode}
            isOutdated={isOutdated(rate)}
            onPress={() => onSelect(rate.code)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  line: {
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  row: { minHeight: 58 },
  group: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  cells: { justifyContent: 'flex-end' },
  fill: { flex: 1 },
  name: { flex: 1, marginLeft: 4 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
