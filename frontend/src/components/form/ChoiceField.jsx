import { useLocale } from '../../i18n/useLocale.js';
import FieldFrame from './FieldFrame.jsx';
import PillChoice from './PillChoice.jsx';

/** A single choice among wrapping pills. An option's label is at `{labelKeyPrefix}.{option}`. */
export default function ChoiceField({ label, options, labelKeyPrefix, value, error, onChange }) {
  const { t } = useLocale();
  return (
    <FieldFrame label={label} error={error && t('community.chooseOne')}>
      <PillChoice
        label={label}
        options={options.map((option) => ({
          value: option,
          label: t(`${labelKeyPrefix}.${option}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
