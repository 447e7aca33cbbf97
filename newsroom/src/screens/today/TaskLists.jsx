import { mdiAlertCircleOutline, mdiCheckCircle, mdiCircleOutline } from '@mdi/js';
import LinkRow from './LinkRow.jsx';
import Section from './Section.jsx';

const DONE_MARK = { label: 'Done', icon: mdiCheckCircle, color: 'green' };
const MISSING_MARK = { label: 'Missing', icon: mdiAlertCircleOutline, color: 'flame' };
const NOT_DUE_MARK = { label: 'Not due yet', icon: mdiCircleOutline, color: 'muted' };

function TaskList({ title, tasks, openMark }) {
  const doneCount = tasks.filter((task) => task.isDone).length;
  return (
    <Section title={title} note={`${doneCount} of ${tasks.length} done`}>
      {tasks.map(({ isDone, actionLabel, ...task }) => (
        <LinkRow
          key={task.title}
          mark={isDone ? DONE_MARK : openMark}
          actionLabel={!isDone && actionLabel}
          {...task}
        />
      ))}
    </Section>
  );
}

export function TodayTaskList({ tasks }) {
  return <TaskList title="For today" tasks={tasks} openMark={MISSING_MARK} />;
}

export function TomorrowTaskList({ tasks }) {
  const briefTasks = tasks.map(({ detail, ...task }) => task);
  return <TaskList title="For tomorrow" tasks={briefTasks} openMark={NOT_DUE_MARK} />;
}
