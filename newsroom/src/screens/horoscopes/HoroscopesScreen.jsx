import { Tabs } from '@mantine/core';
import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { SIGN_DETAILS, SIGNS } from '@sarsarti/rules/signs.js';
import DateStepper from '../../components/DateStepper.jsx';
import DeskPage from '../../components/DeskPage.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import { useDayLabel, useDeskDate } from '../../state/deskDate.js';
import { useOverrides, useReadings } from '../../state/horoscopes.js';
import { LANGUAGE_NAMES } from '../../utils/languageNames.js';
import ImportPanel from '../shared/ImportPanel.jsx';
import CompatibilityEditor from './CompatibilityEditor.jsx';
import ReadingsForm from './ReadingsForm.jsx';

const IMPORT_COLUMNS = [
  { label: 'Date', render: (reading) => formatAdDate(reading.date, 'en') },
  { label: 'Sign', render: (reading) => SIGN_DETAILS[reading.sign].en },
  { label: 'Language', render: (reading) => LANGUAGE_NAMES[reading.language] },
  { label: 'Reading', render: (reading) => reading.text },
];

function buildTemplateRows(date) {
  return [
    ['date', 'sign', 'nepali', 'english'],
    ...SIGNS.map((sign) => [date, SIGN_DETAILS[sign].ne, '', '']),
  ];
}

export default function HoroscopesScreen() {
  const [date, setDate] = useDeskDate();
  const dayLabel = useDayLabel(date);
  const readingsQuery = useReadings(date);
  const overridesQuery = useOverrides();

  return (
    <DeskPage
      title="Horoscopes"
      description={dayLabel}
      actions={<DateStepper value={date} onChange={setDate} />}
    >
      <Tabs defaultValue="readings">
        <Tabs.List>
          <Tabs.Tab value="readings">Readings</Tabs.Tab>
          <Tabs.Tab value="import">Import</Tabs.Tab>
          <Tabs.Tab value="compatibility">Compatibility</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="readings">
          <QueryContent query={readingsQuery}>
            {({ items }) => <ReadingsForm date={date} publishedReadings={items} />}
          </QueryContent>
        </Tabs.Panel>
        <Tabs.Panel value="import">
          <ImportPanel
            name="horoscopes"
            description="One row per sign and date, in BS or AD, for as many days as you have. A sheet without a date column is for the date above."
            templateRows={buildTemplateRows(date)}
            columns={IMPORT_COLUMNS}
            query={{ date }}
          />
        </Tabs.Panel>
        <Tabs.Panel value="compatibility">
          <QueryContent query={overridesQuery}>
            {({ items }) => <CompatibilityEditor overrides={items} />}
          </QueryContent>
        </Tabs.Panel>
      </Tabs>
    </DeskPage>
  );
}
