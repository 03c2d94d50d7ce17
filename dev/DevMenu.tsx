import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ErrorNotice } from '@/components/Notice';
import { OptionButton } from '@/components/OptionButton';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/constants/theme';
import { callApi } from '@/lib/api/callApi';
import { queryClient } from '@/lib/query/queryClient';
import { signOut, startSession, useSession } from '@/modules/auth/data/session';

import accounts from './accounts.json';
import { useDevSwitches } from './devSwitches';
import { DEV_SWITCH_VALUES } from './devSwitchValues';
import { MODEL_MODES, modelStateQuery, setModelMode } from './modelSwitch';

const TEST_LOGINS = [
  {
    label: 'Premium learner',
    description: 'Past lessons, a streak and 40 words',
    ...accounts.premium,
  },
  { label: 'Free learner', description: "Today's lesson unused, and 12 words", ...accounts.free },
  { label: 'New learner', description: 'Starts at onboarding', ...accounts.new },
];

const SWITCH_LABELS = [
  ['billing', 'Store'],
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['notifications', 'Notifications'],
  ['spanishVoice', 'Spanish voice (browser only)'],
] as const;

async function signInAs({ email, password }: { email: string; password: string }): Promise<void> {
  if (useSession.getState().status === 'signedIn') await signOut();
  await startSession(
    await callApi((api) => api.POST('/auth/session', { body: { email, password } })),
  );
}

export function DevMenu({ onClose }: { onClose: () => void }): ReactElement {
  const switches = useDevSwitches();
  const model = useQuery(modelStateQuery, queryClient);
  const signIn = useMutation({ mutationFn: signInAs, onSuccess: onClose }, queryClient);

  return (
    <Sheet label="Dev menu" onClose={onClose}>
      <SectionHeader title="Test logins" />
      {signIn.error && <ErrorNotice error={signIn.error} />}
      <View style={styles.logins}>
        {TEST_LOGINS.map((login) => (
          <OptionButton
            key={login.email}
            label={login.label}
            description={login.description}
            isDisabled={signIn.isPending}
            onPress={() => signIn.mutate(login)}
          />
        ))}
      </View>
      <SectionHeader title="Switches" />
      {model.data?.isSampleTutor && (
        <SwitchRow
          label="Sample tutor"
          values={MODEL_MODES}
          selectedValue={model.data.mode}
          onSelect={(mode) => void setModelMode(mode).then(() => model.refetch())}
        />
      )}
      {SWITCH_LABELS.map(([name, label]) => (
        <SwitchRow
          key={name}
          label={label}
          values={DEV_SWITCH_VALUES[name]}
          selectedValue={switches[name]}
          onSelect={(value) => useDevSwitches.setState({ [name]: value })}
        />
      ))}
    </Sheet>
  );
}

interface SwitchRowProps {
  label: string;
  values: readonly string[];
  selectedValue: string;
  onSelect: (value: string) => void;
}

function SwitchRow({ label, values, selectedValue, onSelect }: SwitchRowProps): ReactElement {
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.values}>
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={value.replace('_', ' ')}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logins: { gap: spacing.sm },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
