import { FEED_CATEGORIES } from '@sarsarti/rules/schemas/story.js';
import { useLocale } from '../../i18n/useLocale.js';
import PillTabs from '../PillTabs.jsx';

export default function CategoryTabs({ value, onChange }) {
  const { t } = useLocale();
  const options = FEED_CATEGORIES.map((category) => ({
    value: category,
    label: t(`common.categories.${category}`),
  }));
  return <PillTabs options={options} value={value} onChange={onChange} />;
}
