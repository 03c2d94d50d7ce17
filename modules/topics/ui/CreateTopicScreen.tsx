import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Footer } from '@/components/Footer';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { radii, spacing } from '@/constants/theme';
import { hasStatus } from '@/lib/api/errors';
import { useStoredState } from '@/lib/storage/useStoredState';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { useCreateTopic } from '../data/topics.mutations';
import {
  countCharacters,
  EMPTY_DRAFT,
  MAX_TITLE_LENGTH,
  topicDraftSchema,
  validateDraft,
} from '../logic/topicDraft';
import { TopicCover } from './TopicCover';

const SUGGESTED_TITLES = ['At the doctor', 'Renting a flat', 'Meeting the in-laws', 'Hiking'];

export function CreateTopicScreen(): ReactElement {
  const [id] = useState(() => randomUUID());
  const [draft, setDraft] = useStoredState('topic-draft', topicDraftSchema, EMPTY_DRAFT);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const titleInput = useRef<TextInput>(null);
  const descriptionInput = useRef<TextInput>(null);
  const creation = useCreateTopic();
  const errors = validateDraft(draft);

  function submitDraft(): void {
    setWasSubmitted(true);
    if (errors.title) return titleInput.current?.focus();
    if (errors.description) return descriptionInput.current?.focus();
    creation.mutate(
      { id, ...draft },
      {
        onSuccess() {
          setDraft(EMPTY_DRAFT);
          router.replace({ pathname: '/topic/[id]', params: { id } });
        },
        onError(error) {
          if (hasStatus(error, 402)) openPaywall('topic');
        },
      },
    );
  }

  const footer = (
    <Footer>
      {creation.error && <ErrorNotice error={creation.error} />}
      <Button
        label="Create my topic"
        icon="sparkles"
        isLoading={creation.isPending}
        onPress={submitDraft}
      />
    </Footer>
  );

  return (
    <Screen header={<ScreenHeader leading="close" title="New topic" />} footer={footer}>
      <TopicCover
        topic={{ id, title: draft.title, status: 'ready', photo: null }}
        style={styles.cover}
      />
      <AppText color="textMuted">
        Name any subject. Your tutor writes its words, phrases and two stories, just for you.
      </AppText>
      <TextField
        ref={titleInput}
        label="Title"
        placeholder="Type your own, or pick one"
        value={draft.title}
        onChangeText={(title) => setDraft({ ...draft, title })}
        hint={`${countCharacters(draft.title)} of ${MAX_TITLE_LENGTH} characters`}
        error={wasSubmitted ? errors.title : undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionInput.current?.focus()}
      />
      {draft.title === '' && (
        <View role="group" aria-label="Suggested titles" style={styles.suggestions}>
          {SUGGESTED_TITLES.map((title) => (
            <Chip key={title} label={title} onPress={() => setDraft({ ...draft, title })} />
          ))}
        </View>
      )}
      <TextField
        ref={descriptionInput}
        label="Description (optional)"
        placeholder="What would you like to be able to say?"
        value={draft.description}
        onChangeText={(description) => setDraft({ ...draft, description })}
        error={errors.description}
        multiline
        style={styles.description}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: 120, borderRadius: radii.card },
  description: { minHeight: 88 },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
});
