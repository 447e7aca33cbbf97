import { Button } from '@mantine/core';
import { mdiAccessPoint, mdiPlus } from '@mdi/js';
import DeskPage from '../../components/DeskPage.jsx';
import { openFormDialog } from '../../components/formDialog.jsx';
import Icon from '../../components/Icon.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useSources } from '../../state/sources.js';
import SourceCard from './SourceCard.jsx';
import SourceForm from './SourceForm.jsx';

function SourceList({ sources }) {
  if (sources.length === 0) {
    return (
      <StatusMessage
        icon={mdiAccessPoint}
        title="No sources yet"
        message="Nothing is contacted until you add an address. Every desk also works by hand."
      />
    );
  }
  return sources.map((source) => (
    <SourceCard
      key={source.id}
      source={source}
      onEdit={() => openFormDialog('Edit source', SourceForm, { source })}
    />
  ));
}

export default function SourcesScreen() {
  const query = useSources();
  return (
    <DeskPage
      title="Sources"
      description="News feeds fill the wire, and rate sources keep prices current. Times are Nepal time."
      actions={
        <Button
          leftSection={<Icon path={mdiPlus} />}
          onClick={() => openFormDialog('Add a source', SourceForm)}
        >
          Add a source
        </Button>
      }
    >
      <QueryContent query={query}>{({ items }) => <SourceList sources={items} />}</QueryContent>
    </DeskPage>
  );
}
