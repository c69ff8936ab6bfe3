import { STARTER_CHECKLISTS, typeKey } from '@prestart/domain';
import { useNavigation } from '@react-navigation/native';

import { counted } from '../../utils/counted';
import { ChoiceSheet } from '../common';

/** Chooses a checklist for a vehicle that has none. The choice takes the vehicle's type, so it is sure to apply. */
export default function StarterSheet({ vehicle, onAdopt, onClose }) {
  const navigation = useNavigation();
  const vehicle_type = vehicle.type || null;
  const suits = (starter) => typeKey(starter.vehicle_type) === typeKey(vehicle_type);

  const starters = [...STARTER_CHECKLISTS]
    .sort((a, b) => suits(b) - suits(a))
    .map((starter) => ({
      value: starter.name,
      label: starter.name,
      subtitle: `${suits(starter) ? 'Suggested · ' : ''}${counted(starter.items.length, 'item')}`,
      icon: 'clipboard-outline',
      tone: suits(starter) ? 'accent' : undefined,
    }));

  function choose(name) {
    const starter = STARTER_CHECKLISTS.find((one) => one.name === name);
    if (starter) onAdopt({ ...starter, vehicle_type });
    else navigation.navigate('TemplateEditor', { ...(vehicle_type && { vehicle_type }) });
  }

  return (
    <ChoiceSheet
      title={`Checklist for ${vehicle.registration}`}
      subtitle={`One tap publishes it for ${vehicle_type ? `the type ${vehicle_type}` : 'any vehicle'}. You can edit it after.`}
      options={[...starters, { value: null, label: 'Write my own', icon: 'create-outline' }]}
      onChoose={choose}
      onClose={onClose}
    />
  );
}
