// Forex, Gold & Silver and Fuel: one screen, configured by rateViews.js.
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { findLastCheckedRate, isRateStale } from '@sarsarti/rules/rates/prices.js';
import IconAction from '../../../components/IconAction.jsx';
import Notice from '../../../components/Notice.jsx';
import QueryContent from '../../../components/QueryContent.jsx';
import StatusMessage from '../../../components/StatusMessage.jsx';
import ThemedRefreshControl from '../../../components/ThemedRefreshControl.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useNowMs } from '../../../state/clock.js';
import { useIsOffline } from '../../../state/connectivity.js';
import { refreshRates, usePinnedCodes, useRates } from '../../../state/rates.js';
import { createStyleHook } from '../../../theme/theme.js';
import { isMotionReduced } from '../../../utils/motion.js';
import Screen from '../../shared/Screen.jsx';
import RateCard from './RateCard.jsx';
import RateTable from './RateTable.jsx';
import { RATE_VIEWS, sortPinnedFirst } from './rateViews.js';
import { useRateFormats } from './useRateFormats.js';

const SKELETON_HEIGHTS = [208, 48, 48, 48];

function RateNotices({ rates, hasWarning }) {
  const { t, formatLongDate } = useRateFormats();
  const lastCheckedRate = findLastCheckedRate(rates);
  const isStale = isRateStale(lastCheckedRate, useNowMs());
  return (
    <>
      {hasWarning && <Notice tone="warning">{t('rates.sourceWarning')}</Notice>}
      {isStale && (
        <Notice>
          {t('rates.lastUpdated', { date: formatLongDate(lastCheckedRate.checkedAt) })}
        </Notice>
      )}
    </>
  );
}

function RateList({ items, hasWarning, refreshControl }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const rates = sortPinnedFirst(items, usePinnedCodes());
  const [selectedCode, setSelectedCode] = useState(rates[0].code);
  const selectedRate = rates.find((rate) => rate.code === selectedCode) ?? rates[0];

  function selectRate(code) {
    setSelectedCode(code);
    scrollRef.current.scrollTo({ y: 0, animated: !isMotionReduced() });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <RateNotices rates={rates} hasWarning={hasWarning} />
      <RateCard rate={selectedRate} />
      <RateTable rates={rates} selectedCode={selectedRate.code} onSelect={selectRate} />
    </ScrollView>
  );
}

export default function RatesScreen({ route }) {
  const { kind } = route.params;
  const { t } = useLocale();
  const query = useRates(kind);
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshRates(kind);
    setIsRefreshing(false);
  }

  function renderRates({ items, hasSourceWarning }) {
    if (items.length === 0) {
      return (
        <StatusMessage
          icon={RATE_VIEWS[kind].icon}
          title={t('rates.unavailable')}
          message={isOffline ? t('common.errors.network') : t('rates.noneYet')}
          action={{ label: t('common.retry'), onPress: handleRefresh }}
        />
      );
    }
    return (
      <RateList
        key={kind}
        items={items}
        // Offline, the screen's banner is the warning.
        hasWarning={hasSourceWarning || (query.isError && !isOffline)}
        refreshControl={
          <ThemedRefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />
        }
      />
    );
  }

  return (
    <Screen
      title={t(`rates.titles.${kind}`)}
      actions={<IconAction icon="refresh" label={t('home.refresh')} onPress={handleRefresh} />}
    >
      <QueryContent
        query={query}
        errorTitle={t('rates.unavailable')}
        skeletonHeights={SKELETON_HEIGHTS}
      >
        {renderRates}
      </QueryContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  content: { padding: gutter, paddingTop: 4, gap: 12 },
}));
