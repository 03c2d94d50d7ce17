import type { ReactElement } from 'react';

import type { Goal } from '@/lib/api/schema';

import { GOAL_OPTIONS, GOALS } from '../../logic/profileOptions';
import { toggleValue } from '../../logic/selection';
import { OptionBadge } from './OptionBadge';
import { OptionList } from './OptionList';
import type { PickerProps } from './PickerProps';

export function GoalPicker({ value, onChange }: PickerProps<Goal[]>): ReactElement {
  const options = GOALS.map((goal) => {
    const { label, description, icon, tone } = GOAL_OPTIONS[goal];
    const isSelected = value.includes(goal);
    const leading = <OptionBadge icon={icon} tone={tone} isSelected={isSelected} />;
    return { value: goal, label, description, leading, isSelected };
  });
  return (
    <OptionList
      isMultiple
      label="Goals"
      options={options}
      onPress={(goal) => onChange(toggleValue(value, goal))}
    />
  );
}
