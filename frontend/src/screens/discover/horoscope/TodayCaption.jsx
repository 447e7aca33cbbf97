import { formatAdDate, formatBsDate, formatWeekday } from '@sarsarti/rules/dateFormats.js';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useBsToday } from '../../../state/calendar.js';
import { useToday } from '../../../state/clock.js';

export default function TodayCaption() {
  const { language } = useLocale();
  const today = useToday();
  const bsToday = useBsToday();
  const date = bsToday ? formatBsDate(bsToday, language) : formatAdDate(today, language);
  return (
    <Typography variant="caption" color="muted">
      {formatWeekday(today, language)}, {date}
    </Typography>
  );
}
