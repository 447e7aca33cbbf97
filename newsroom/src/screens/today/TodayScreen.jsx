import { Grid, Stack } from '@mantine/core';
import DeskPage from '../../components/DeskPage.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import { useOverview } from '../../state/today.js';
import { formatDay } from '../../utils/timestampLabels.js';
import FailingSources from './FailingSources.jsx';
import LiveMatches from './LiveMatches.jsx';
import ProgressBanner from './ProgressBanner.jsx';
import { TodayTaskList, TomorrowTaskList } from './TaskLists.jsx';
import { buildTodayTasks, buildTomorrowTasks } from './tasks.js';
import WeekChart from './WeekChart.jsx';

function EditorialSections({ editorial, tasks }) {
  const { today, failingSources, liveMatches, activity } = editorial;
  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 7 }}>
        <Stack>
          {failingSources.length > 0 && (
            <FailingSources sources={failingSources} today={today.date} />
          )}
          <TodayTaskList tasks={tasks} />
        </Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 5 }}>
        <Stack>
          {liveMatches.length > 0 && <LiveMatches matches={liveMatches} />}
          <WeekChart days={activity} />
          <TomorrowTaskList tasks={buildTomorrowTasks(editorial)} />
        </Stack>
      </Grid.Col>
    </Grid>
  );
}

function Overview({ overview }) {
  const tasks = buildTodayTasks(overview);
  return (
    <>
      <ProgressBanner tasks={tasks} />
      {overview.editorial ? (
        <EditorialSections editorial={overview.editorial} tasks={tasks} />
      ) : (
        <TodayTaskList tasks={tasks} />
      )}
    </>
  );
}

export default function TodayScreen() {
  const query = useOverview();
  return (
    <DeskPage
      title="Today"
      description={query.data && formatDay(query.data.date, query.data.bsDate)}
    >
      <QueryContent query={query}>{(overview) => <Overview overview={overview} />}</QueryContent>
    </DeskPage>
  );
}
