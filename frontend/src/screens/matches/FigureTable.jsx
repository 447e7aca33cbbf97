import { useWindowDimensions, View } from 'react-native';
import { formatNumber, localizeDigits } from '@sarsarti/rules/numbers.js';
import Panel from '../../components/Panel.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';

// Larger figures would leave no room for the names.
const MAX_FONT_SCALE = 1.2;
const DEFAULT_COLUMN_WIDTH = 32;
const COLUMN_WIDTHS = { strikeRate: 46, economy: 46, overs: 44, score: 56 };
const FRACTION_DIGITS = { strikeRate: 1, economy: 2 };

function formatFigure(row, column, language) {
  if (row[column] === null) return '–';
  return FRACTION_DIGITS[column]
    ? formatNumber(row[column], language, FRACTION_DIGITS[column])
    : localizeDigits(row[column], language);
}

function Cell({ column, ...props }) {
  const { fontScale } = useWindowDimensions();
  const width =
    (COLUMN_WIDTHS[column] ?? DEFAULT_COLUMN_WIDTH) * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Typography align="right" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ width }} {...props} />
  );
}

function FigureRow({ row, columns }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const spokenFigures = columns.map(
    (column) => `${t(`matches.columns.${column}.long`)} ${formatFigure(row, column, language)}`,
  );
  const labels = [row.name, row.isOnStrike && t('matches.onStrike'), row.detail, ...spokenFigures];
  return (
    <View accessible role="group" aria-label={labels.filter(Boolean).join(', ')}>
      <View style={styles.row}>
        <Typography variant="label" color={row.isActive ? 'accent' : 'text'} style={styles.name}>
          {row.isOnStrike ? `${row.name} *` : row.name}
        </Typography>
        {columns.map((column, index) => (
          <Cell
            key={column}
            column={column}
            variant={index === 0 ? 'bodyStrong' : 'label'}
            color={index === 0 ? 'text' : 'secondary'}
          >
            {formatFigure(row, column, language)}
          </Cell>
        ))}
      </View>
      {row.detail && (
        <Typography variant="caption" color="muted" style={styles.detail}>
          {row.detail}
        </Typography>
      )}
    </View>
  );
}

/**
 * A panel of figures. A row is `{ name, detail?, isActive?, isOnStrike? }` with a value for each
 * of `columns`, which are keys of the `matches.columns` translations. `children` follow the rows.
 */
export default function FigureTable({ title, columns, rows, children }) {
  const styles = useStyles();
  const { t } = useLocale();
  if (rows.length === 0 && !children) return null;
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <Typography role="heading" variant="caption" color="muted" style={styles.name}>
          {title}
        </Typography>
        {columns.map((column) => (
          <Cell key={column} column={column} variant="small" color="muted" aria-hidden>
            {t(`matches.columns.${column}.short`)}
          </Cell>
        ))}
      </View>
      {rows.map((row, index) => (
        <FigureRow key={index} row={row} columns={columns} />
      ))}
      {children}
    </Panel>
  );
}

const useStyles = createStyleHook(() => ({
  panel: { paddingVertical: 12, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'baseline' },
  name: { flex: 1 },
  detail: { marginTop: -3 },
}));
