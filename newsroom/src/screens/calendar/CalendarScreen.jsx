import { Button, Tabs } from '@mantine/core';
import { mdiCalendarAlertOutline } from '@mdi/js';
import { convertAdToBs, FIRST_BS_YEAR, LAST_BS_YEAR } from '@sarsarti/rules/bikramSambat.js';
import DeskPage from '../../components/DeskPage.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useCalendarIndex } from '../../state/calendar.js';
import { getToday } from '../../state/clock.js';
import { useDeskDate } from '../../state/deskDate.js';
import { useUrlParams } from '../../utils/useUrlParams.js';
import CalendarImport from './CalendarImport.jsx';
import DaysOffEditor from './DaysOffEditor.jsx';
import MonthEditor from './MonthEditor.jsx';
import MonthLengthsEditor from './MonthLengthsEditor.jsx';

const TAB_LABELS = {
  events: 'Events',
  daysOff: 'Days off',
  monthLengths: 'Month lengths',
  import: 'Import',
};

function CalendarTabs({ index }) {
  const [date, setDate] = useDeskDate();
  const [params, updateParams] = useUrlParams();
  const tab = Object.hasOwn(TAB_LABELS, params.tab) ? params.tab : 'events';
  const setTab = (newTab) => updateParams({ tab: newTab });
  const bsDate = convertAdToBs(date, index.corrections);
  if (!bsDate) {
    return (
      <StatusMessage
        icon={mdiCalendarAlertOutline}
        title={`${date} is outside the calendar`}
        message={`It covers ${FIRST_BS_YEAR} to ${LAST_BS_YEAR} BS.`}
      >
        <Button onClick={() => setDate(getToday())}>Go to today</Button>
      </StatusMessage>
    );
  }
  return (
    <Tabs value={tab} onChange={setTab}>
      <Tabs.List>
        {Object.entries(TAB_LABELS).map(([value, label]) => (
          <Tabs.Tab key={value} value={value}>
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value="events">
        <MonthEditor
          index={index}
          bsDate={bsDate}
          onDateChange={setDate}
          onConfirmYear={() => setTab('monthLengths')}
        />
      </Tabs.Panel>
      <Tabs.Panel value="daysOff">
        <DaysOffEditor rules={index.dayOffRules} corrections={index.corrections} />
      </Tabs.Panel>
      <Tabs.Panel value="monthLengths">
        <MonthLengthsEditor
          key={bsDate.year}
          initialYear={bsDate.year}
          corrections={index.corrections}
        />
      </Tabs.Panel>
      <Tabs.Panel value="import">
        <CalendarImport />
      </Tabs.Panel>
    </Tabs>
  );
}

export default function CalendarScreen() {
  return (
    <DeskPage title="Calendar" description="Changes reach readers without an app update.">
      <QueryContent query={useCalendarIndex()}>
        {(index) => <CalendarTabs index={index} />}
      </QueryContent>
    </DeskPage>
  );
}
