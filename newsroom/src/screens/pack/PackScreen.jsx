import DateStepper from '../../components/DateStepper.jsx';
import DeskPage from '../../components/DeskPage.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import { useDayLabel, useDeskDate } from '../../state/deskDate.js';
import { usePack } from '../../state/packs.js';
import PackBuilder from './PackBuilder.jsx';

export default function PackScreen() {
  const [date, setDate] = useDeskDate();
  const packQuery = usePack(date);
  const dayLabel = useDayLabel(date);

  return (
    <DeskPage
      title="Daily pack"
      description={dayLabel}
      actions={<DateStepper value={date} onChange={setDate} />}
    >
      <QueryContent query={packQuery}>
        {(pack) => <PackBuilder key={pack.date} pack={pack} />}
      </QueryContent>
    </DeskPage>
  );
}
