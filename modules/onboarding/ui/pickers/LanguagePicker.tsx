import { type ReactElement, useState } from 'react';

import type { NativeLanguage } from '@/lib/api/schema';

import { LANGUAGE_OPTIONS, LANGUAGES } from '../../logic/profileOptions';
import { OptionBadge } from './OptionBadge';
import { OptionList } from './OptionList';
import type { PickerProps } from './PickerProps';

/** Keeps a right-to-left name aligned with the other rows. */
const LEFT_TO_RIGHT_MARK = '\u200E';

export function LanguagePicker({ value, onChange }: PickerProps<NativeLanguage>): ReactElement {
  // The initial value comes first, so that it is in view. The order then stays still.
  const [languages] = useState(() => [value, ...LANGUAGES.filter((other) => other !== value)]);
  const options = languages.map((language) => {
    const { label, nativeLabel } = LANGUAGE_OPTIONS[language];
    const isSelected = language === value;
    return {
      value: language,
      label,
      description: nativeLabel === label ? undefined : LEFT_TO_RIGHT_MARK + nativeLabel,
      leading: <OptionBadge text={language.toUpperCase()} isSelected={isSelected} />,
      isSelected,
    };
  });
  return <OptionList label="Native language" options={options} onPress={onChange} />;
}
