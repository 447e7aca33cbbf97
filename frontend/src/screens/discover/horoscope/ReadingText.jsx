import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';

/** A reading, with a note when it is not in the reader's language. */
export default function ReadingText({ reading }) {
  const { t, language } = useLocale();
  return (
    <>
      <Typography>{reading.text}</Typography>
      {reading.language !== language && (
        <Typography variant="caption" color="muted">
          {t('horoscope.otherLanguage')}
        </Typography>
      )}
    </>
  );
}
