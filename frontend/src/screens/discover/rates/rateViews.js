// How each kind of rate is shown. `formats` is the result of useRateFormats.
//
//   columns, columnWidth               the table's price columns
//   describeTable(newestRate, formats) the table's heading
//   describeRow(rate, formats)         `{ title, caption }`
//   listUnits(rate, formats)           the converter's units: `count` of one costs the price in
//                                      `fields.toRupees`, or in `fields.fromRupees` the other way
//   initialAmounts                     what the converter starts with, in each direction
import { joinLabels } from '../../../utils/joinLabels.js';

const buildUnit = (label, count, field) => ({
  label,
  count,
  fields: { toRupees: field, fromRupees: field },
});

const forex = {
  icon: 'swap-horizontal',
  canPin: true,
  columnWidth: 60,
  columns: [
    { field: 'buy', labelKey: 'rates.columns.buy' },
    { field: 'sell', labelKey: 'rates.columns.sell', isMain: true },
  ],
  describeTable: ({ checkedAt }, { t, isToday, formatShortDate, formatTime }) =>
    t(isToday(checkedAt) ? 'rates.updatedToday' : 'rates.updatedOn', {
      date: formatShortDate(checkedAt),
      time: formatTime(checkedAt),
    }),
  describeRow(rate, { t, getName }) {
    const unitNote = rate.unit !== '1' && t('rates.perUnits', { unit: Number(rate.unit) });
    return { title: rate.code, caption: joinLabels([getName(rate), unitNote]) };
  },
  // A bank buys the foreign currency that a reader brings, and sells what a reader asks for.
  listUnits: (rate) => [
    { label: rate.code, count: rate.unit, fields: { toRupees: 'buy', fromRupees: 'sell' } },
  ],
  initialAmounts: { toRupees: 100, fromRupees: 10_000 },
};

const metal = {
  icon: 'gold',
  hasChangeInRows: true,
  columnWidth: 80,
  columns: [
    { field: 'tenGramPrice', labelKey: 'rates.columns.tenGrams' },
    { field: 'price', labelKey: 'rates.columns.tola', isMain: true },
  ],
  describeTable: ({ effectiveAt }, { t, formatShortDate }) =>
    t('rates.pricesOn', { date: formatShortDate(effectiveAt) }),
  describeRow: (rate, { getName }) => ({ title: getName(rate) }),
  listUnits: (rate, { t }) => [
    buildUnit(t('rates.units.tola'), 1, 'price'),
    buildUnit(t('rates.units.gram'), 10, 'tenGramPrice'),
  ],
  initialAmounts: { toRupees: 1, fromRupees: 100_000 },
};

const fuel = {
  icon: 'gas-station-outline',
  hasChangeInRows: true,
  columnWidth: 60,
  columns: [{ field: 'price', labelKey: 'rates.columns.litre', isMain: true }],
  describeTable: (rate, { t }) => t('rates.fuelArea'),
  describeRow: (rate, { t, getName, formatShortDate }) => ({
    title: getName(rate),
    caption: t('rates.since', { date: formatShortDate(rate.effectiveAt) }),
  }),
  listUnits: (rate, { t }) => [buildUnit(t('rates.units.litre'), 1, 'price')],
  initialAmounts: { toRupees: 5, fromRupees: 500 },
};

export const RATE_VIEWS = { forex, metal, fuel };

export function sortPinnedFirst(rates, pinnedCodes) {
  return [
    ...pinnedCodes.flatMap((code) => rates.filter((rate) => rate.code === code)),
    ...rates.filter((rate) => !pinnedCodes.includes(rate.code)),
  ];
}

/** Returns `{ icon, amount, label }` for a rate's change, or null if it has no earlier price. */
export function describeChange({ kind, change }, { t, formatPrice }) {
  if (change === null) return null;
  if (Number(change) === 0) return { label: t('rates.noChange') };
  const amount = formatPrice(change.replace('-', ''), kind);
  return change.startsWith('-')
    ? { icon: 'triangle-down', amount, label: t('rates.down', { amount }) }
    : { icon: 'triangle', amount, label: t('rates.up', { amount }) };
}
