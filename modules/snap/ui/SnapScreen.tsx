import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import type { UploadedPhoto } from '@/lib/api/schema';
import { useIsOnline } from '@/lib/network/connectivity';
import { useServices } from '@/lib/services/ServicesContext';
import { useMe } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';
import { useCreateLesson } from '@/modules/lesson/data/useCreateLesson';

import { type PhotoSource, usePhotoPick } from '../data/usePhotoPick';
import { PhotoPreview } from './PhotoPreview';
import { SnapIntroduction } from './SnapIntroduction';

export function SnapScreen(): ReactElement {
  const { topicId } = useLocalSearchParams<{ topicId?: string }>();
  const { openSystemSettings } = useServices();
  const isOnline = useIsOnline();
  const isQuotaUsed = useMe().quota.remainingLessonCount === 0;
  const createLesson = useCreateLesson();
  const { photo, source, isCameraDenied, pickPhoto, discardPhoto } = usePhotoPick();

  function pickWithinQuota(pickedSource: PhotoSource): void {
    if (isQuotaUsed) openPaywall('lesson');
    else void pickPhoto(pickedSource);
  }

  function openLesson(uploadedPhoto: UploadedPhoto): void {
    router.replace(`/lesson/${createLesson({ photo: uploadedPhoto, topicId })}`);
  }

  if (photo) {
    return (
      <PhotoPreview
        key={photo.uri}
        photo={photo}
        retakeLabel={source === 'camera' ? 'Retake' : 'Choose another'}
        onRetake={() => void pickPhoto(source)}
        onDiscard={discardPhoto}
        onUploaded={openLesson}
      />
    );
  }

  const header = <ScreenHeader leading="close" title="Snap & Learn" />;
  if (!isOnline) {
    return (
      <Screen header={header} hidesOfflineBanner>
        <StateView
          icon="cloud-offline"
          tone="warning"
          title="You're offline"
          message="Your tutor needs a connection to look at a photo. Your saved words work without one."
        >
          <Button label="Go to my words" onPress={() => router.dismissTo('/words')} />
        </StateView>
      </Screen>
    );
  }

  const footer = (
    <Footer>
      {isCameraDenied ? (
        <Button label="Open Settings" icon="settings" onPress={() => void openSystemSettings()} />
      ) : (
        <Button label="Open camera" icon="camera" onPress={() => pickWithinQuota('camera')} />
      )}
      <Button
        label="Choose from gallery"
        variant="secondary"
        icon="images"
        onPress={() => pickWithinQuota('gallery')}
      />
    </Footer>
  );
  return (
    <Screen header={header} footer={footer}>
      {isCameraDenied ? (
        <StateView
          icon="camera"
          tone="warning"
          title="The camera is turned off"
          message="To take photos for your lessons, allow Ojeada to use the camera in Settings. A photo from your gallery works just as well."
        />
      ) : (
        <SnapIntroduction />
      )}
    </Screen>
  );
}
