import { NativeSelect } from '@mantine/core';
import { TABLE_YEARS } from '@sarsarti/rules/bikramSambat.js';

const YEAR_OPTIONS = TABLE_YEARS.map(String).reverse();

export default function YearSelect({ value, onChange }) {
  return (
    <NativeSelect
      aria-label="Year"
      data={YEAR_OPTIONS}
      value={value}
      onChange={(event) => onChange(Number(event.target.value))}
    />
  );
}
