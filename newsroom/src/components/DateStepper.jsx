import { addDays } from '@sarsarti/rules/nepalTime.js';
import DateField from './DateField.jsx';
import Stepper from './Stepper.jsx';

export default function DateStepper({ value, onChange }) {
  return (
    <Stepper unit="day" previous={addDays(value, -1)} next={addDays(value, 1)} onChange={onChange}>
      <DateField
        w={120}
        aria-label="Date"
        value={value}
        styles={{ input: { textAlign: 'center' } }}
        onChange={onChange}
      />
    </Stepper>
  );
}
