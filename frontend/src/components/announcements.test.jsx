import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import FormField from './form/FormField.jsx';
import Notice from './Notice.jsx';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('the screen reader speaks a field error', () => {
  render(<FormField label="Title" value="" error="Too short." />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Too short.']]);
});

test('the screen reader speaks an error notice', () => {
  render(<Notice tone="error">Upload failed.</Notice>);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Upload failed.']]);
});

test('an informational notice does not interrupt the screen reader', () => {
  render(<Notice>Rates are daily.</Notice>);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
