import { HOLIDAY_SCOPES } from '@sarsarti/rules/calendar.js';
import { formatAdDate, formatBsDate, splitDate } from '@sarsarti/rules/dateFormats.js';
import { formatTithi } from '@sarsarti/rules/tithi.js';
import ImportPanel from '../shared/ImportPanel.jsx';
import { describeEventKind } from './eventLabels.js';

const DESCRIPTION = `Each row has a BS or AD date, and an event, a tithi (1 to 15 waxing, 16 to 30 waning) or both. Scope is one of ${HOLIDAY_SCOPES.join(', ')}. An event with the same date and name is updated, so importing twice is harmless.`;

const TEMPLATE_ROWS = [
  ['date', 'name_en', 'name_ne', 'public_holiday', 'scope', 'tithi'],
  ['1 Magh 2083', 'Maghe Sankranti', 'माघे संक्रान्ति', 'yes', 'national', ''],
  ['28 Magh 2083', 'Basanta Panchami', 'वसन्त पञ्चमी', 'yes', 'education', '5'],
];

const COLUMNS = [
  { label: 'BS date', render: ({ bsDate }) => formatBsDate(splitDate(bsDate), 'en') },
  { label: 'AD date', render: ({ adDate }) => formatAdDate(adDate, 'en') },
  { label: 'English', render: ({ event }) => event?.nameEn },
  { label: 'Nepali', render: ({ event }) => event?.nameNe },
  { label: 'Kind', render: ({ event }) => event && describeEventKind(event) },
  { label: 'Tithi', render: ({ tithi }) => tithi && formatTithi(tithi, 'en') },
];

export default function CalendarImport() {
  return (
    <ImportPanel
      name="calendar"
      description={DESCRIPTION}
      templateRows={TEMPLATE_ROWS}
      columns={COLUMNS}
    />
  );
}
