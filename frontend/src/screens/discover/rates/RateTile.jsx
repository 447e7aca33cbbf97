import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '@sarsarti/rules/numbers.js';
import { KIND_RULES } from '@sarsarti/rules/rates/catalog.js';
import { getHeadlinePrice, isRateStale } from '@sarsarti/rules/rates/prices.js';
import DiscoverTile from '../../../components/DiscoverTile.jsx';
import Typography from '../../../components/Typography.jsx';
import { useNowMs } from '../../../state/clock.js';
import { usePinnedCodes, useRates } from '../../../state/rates.js';
import RateCaption from './RateCaption.jsx';
import { describeChange, RATE_VIEWS, sortPinnedFirst } from './rateViews.js';
import { useRateFormats } from './useRateFormats.js';

function TileCaption({ rate }) {
  const formats = useRateFormats();
  const { t, getName, formatShortDate } = formats;
  const isStale = isRateStale(rate, useNowMs());
  const subject = t(`rates.tileSubjects.${rate.kind}`, { name: getName(rate) });
  const since = t('rates.since', { date: formatShortDate(rate.effectiveAt) });
  return (
    <>
      {KIND_RULES[rate.kind].isDaily ? (
        <RateCaption text={subject} change={describeChange(rate, formats)} />
      ) : (
        <RateCaption text={`${subject} · ${since}`} />
      )}
      {isStale && (
        <Typography variant="caption" color="flame">
          {t('rates.lastUpdated', { date: formatShortDate(rate.checkedAt) })}
        </Typography>
      )}
    </>
  );
}

/** Shows the first pinned rate of `kind`, or else its first one. */
export default function RateTile({ kind }) {
  const navigation = useNavigation();
  const { t, language } = useRateFormats();
  const { data, isPending } = useRates(kind);
  const rate = sortPinnedFirst(data?.items ?? [], usePinnedCodes()).find(getHeadlinePrice);
  return (
    <DiscoverTile
      icon={RATE_VIEWS[kind].icon}
      title={t(`rates.titles.${kind}`)}
      isLoading={isPending}
      value={rate && formatMoney(getHeadlinePrice(rate), language)}
      caption={!rate && !isPending && t('rates.unavailable')}
      onPress={() => navigation.navigate('Rates', { kind })}
    >
      {rate && <TileCaption rate={rate} />}
    </DiscoverTile>
  );
}
