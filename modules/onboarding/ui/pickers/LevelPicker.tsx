import type { ReactElement } from 'react';

import type { Level } from '@/lib/api/schema';

import { LEVEL_OPTIONS, LEVELS } from '../../logic/profileOptions';
import { OptionBadge } from './OptionBadge';
import { OptionList } from './OptionList';

interface LevelPickerProps {
  value: Level | null;
  onChange: (level: Level) => void;
}

export function LevelPicker({ value, onChange }: LevelPickerProps): ReactElement {
  const options = LEVELS.map((level) => ({
    ...LEVEL_OPTIONS[level],
    value: level,
    leading: <OptionBadge text={level} isSelected={level === value} />,
    isSelected: level === value,
  }));
  return <OptionList label="Level" options={options} onPress={onChange} />;
}
