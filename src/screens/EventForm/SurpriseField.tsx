import { useState } from 'react';
import { useController } from 'react-hook-form';
import { RevealDialog, SurpriseSwitch } from '../../components/Event';
import type { EventFormControl } from './useEventForm';

type SurpriseFieldProps = { control: EventFormControl; asksBeforeDisabling: boolean };

export function SurpriseField({ control, asksBeforeDisabling }: SurpriseFieldProps) {
  const { field } = useController({ control, name: 'surprise' });
  const [isAsking, setIsAsking] = useState(false);

  const handleValueChange = (isOn: boolean) =>
    !isOn && asksBeforeDisabling ? setIsAsking(true) : field.onChange(isOn);

  const handleConfirm = () => {
    setIsAsking(false);
    field.onChange(false);
  };

  return (
    <>
      <SurpriseSwitch value={field.value} onValueChange={handleValueChange} />
      <RevealDialog
        visible={isAsking}
        onConfirm={handleConfirm}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
