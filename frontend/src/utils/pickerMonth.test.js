import { getPickerMonth } from './pickerMonth.js';

test.each([
  ['bs', 'en', '2027-01-07', ['Poush 2083', '2026-12-16', '2027-01-14']],
  ['bs', 'ne', '2024-06-01', ['जेठ २०८१', '2024-05-14', '2024-06-14']],
  ['ad', 'en', '2024-02-10', ['February 2024', '2024-02-01', '2024-02-29']],
])(
  'gives the title and range of the %s month in %s for %s',
  (calendar, language, date, expected) => {
    const { title, dates } = getPickerMonth(date, { calendar, language });
    expect([title, dates[0], dates.at(-1)]).toEqual(expected);
  },
);
