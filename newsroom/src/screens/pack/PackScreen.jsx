import { useState } from 'react';
import { formatAdDate, WEEKDAY_NAMES } from '@sarsarti/rules/dateFormats.js';
import { getWeekday } from '@sarsarti/rules/nepalTime.js';
import DateStepper from '../../components/DateStepper.jsx';
import DeskPage from '../../components/DeskPage.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import { getToday } from '../../state/clock.js';
import { useDeskDate } from '../../state/deskDate.js';
import { usePack } from '../../state/packs.js';
import PackBuilder from './PackBuilder.jsx';

function formatPackDate(date) {
  const dayName = date === getToday() ? 'Today' : WEEKDAY_NAMES.en[getWeekday(date)];
  return `${dayName}, ${formatAdDate(date, 'en')}`;
}

export default function PackScreen() {
  const [date, setDate] = useDeskDate();
  const packQuery = usePack(date);
  // Unpublished edits are kept by date, so looking at another day loses nothing.
  const [drafts, setDrafts] = useState({});

  return (
    <DeskPage
      title="Daily pack"
      description={formatPackDate(date)}
      actions={<DateStepper value={date} onChange={setDate} />}
    >
      <QueryContent query={packQuery}>
        {(pack) => (
          <PackBuilder
            pack={pack}
            draft={drafts[date]}
            onDraftChange={(draft) => setDrafts((previous) => ({ ...previous, [date]: draft }))}
          />
        )}
      </QueryContent>
    </DeskPage>
  );
}
