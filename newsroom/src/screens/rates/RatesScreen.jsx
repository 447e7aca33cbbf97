import { Badge, Button, Modal, Stack, Tabs, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiCheckCircle, mdiCircleOutline } from '@mdi/js';
import { RATE_KINDS } from '@sarsarti/rules/rates/catalog.js';
import { rateKindSchema } from '@sarsarti/rules/schemas/rate.js';
import DateStepper from '../../components/DateStepper.jsx';
import DeskPage from '../../components/DeskPage.jsx';
import Icon from '../../components/Icon.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import { useDayLabel, useDeskDate } from '../../state/deskDate.js';
import { useRateDesk } from '../../state/rates.js';
import { useUrlParams } from '../../utils/useUrlParams.js';
import HeldReadings from './HeldReadings.jsx';
import RateForm from './RateForm.jsx';
import RateImport from './RateImport.jsx';
import { KIND_LABELS } from './rateLabels.js';

function StatusMark({ status }) {
  if (status?.heldCount > 0) return <Badge color="flame">{status.heldCount} held</Badge>;
  const isConfirmed = status?.isConfirmed;
  return (
    <Text
      span
      role="img"
      aria-label={isConfirmed ? 'confirmed' : 'not confirmed'}
      c={isConfirmed ? 'green' : 'dimmed'}
      display="flex"
    >
      <Icon path={isConfirmed ? mdiCheckCircle : mdiCircleOutline} size={18} />
    </Text>
  );
}

function KindPanel({ kind, date }) {
  const query = useRateDesk(kind, date);
  return (
    <QueryContent query={query}>
      {(desk) => (
        <Stack maw={760}>
          {desk.heldReadings.length > 0 && <HeldReadings readings={desk.heldReadings} />}
          <RateForm key={date} kind={kind} desk={desk} />
        </Stack>
      )}
    </QueryContent>
  );
}

export default function RatesScreen() {
  const [params, updateParams] = useUrlParams();
  const [date, setDate] = useDeskDate();
  const dayLabel = useDayLabel(date);
  const selectedKind = rateKindSchema.catch(RATE_KINDS[0]).parse(params.kind);
  const statuses = useRateDesk(selectedKind, date).data?.statuses;
  const [isImportOpen, importDialog] = useDisclosure();

  return (
    <DeskPage
      title="Rates"
      description={dayLabel}
      actions={
        <>
          <DateStepper value={date} onChange={setDate} />
          <Button variant="light" onClick={importDialog.open}>
            Import
          </Button>
        </>
      }
    >
      <Tabs value={selectedKind} onChange={(kind) => updateParams({ kind })}>
        <Tabs.List>
          {RATE_KINDS.map((kind) => (
            <Tabs.Tab
              key={kind}
              value={kind}
              rightSection={
                <StatusMark status={statuses?.find((status) => status.kind === kind)} />
              }
            >
              {KIND_LABELS[kind]}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {RATE_KINDS.map((kind) => (
          <Tabs.Panel key={kind} value={kind}>
            <KindPanel kind={kind} date={date} />
          </Tabs.Panel>
        ))}
      </Tabs>
      <Modal title="Import rates" size="xl" opened={isImportOpen} onClose={importDialog.close}>
        <RateImport date={date} onImported={importDialog.close} />
      </Modal>
    </DeskPage>
  );
}
