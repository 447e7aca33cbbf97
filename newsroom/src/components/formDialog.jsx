import { modals } from '@mantine/modals';

/** Opens `Form` in a dialog, which closes when the form calls its `onDone` prop. */
export function openFormDialog(title, Form, formProps) {
  const children = <Form {...formProps} onDone={() => modals.closeAll()} />;
  modals.open({ title, children });
}
