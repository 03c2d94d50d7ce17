import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FeedbackPanel } from '@/components/FeedbackPanel';
import { Footer } from '@/components/Footer';
import { ErrorNotice } from '@/components/Notice';
import { WholePhoto } from '@/components/photo/WholePhoto';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { UploadedPhoto } from '@/lib/api/schema';
import type { PickedPhoto } from '@/lib/services/Services';
import { useIsPremium } from '@/modules/auth/data/learner';

import { usePhotoUpload } from '../data/usePhotoUpload';
import { PrivacyNote } from './PrivacyNote';
import { ScanLine } from './ScanLine';
import { Viewfinder } from './Viewfinder';

interface PhotoPreviewProps {
  photo: PickedPhoto;
  retakeLabel: string;
  onRetake: () => void;
  onDiscard: () => void;
  onUploaded: (photo: UploadedPhoto) => void;
}

export function PhotoPreview({
  photo,
  retakeLabel,
  onRetake,
  onDiscard,
  onUploaded,
}: PhotoPreviewProps): ReactElement {
  const { isUploading, refusal, error, startUpload, cancelUpload } = usePhotoUpload(photo);
  const isPremium = useIsPremium();

  function renderFooter(): ReactElement {
    if (refusal !== null) {
      return (
        <FeedbackPanel
          outcome="almost"
          title="This photo won't work"
          announcement={refusal}
          actions={<Button label="Try another photo" icon="camera" onPress={onDiscard} />}
        >
          <AppText>{refusal}</AppText>
          {!isPremium && <AppText color="textMuted">Your free lesson is still available.</AppText>}
        </FeedbackPanel>
      );
    }
    if (isUploading) {
      return (
        <Footer>
          <Button label="Looking at your photo…" isLoading />
          <Button label="Cancel" variant="secondary" onPress={cancelUpload} />
        </Footer>
      );
    }
    return (
      <Footer>
        {error && <ErrorNotice error={error} />}
        <Button
          label={error ? 'Try again' : 'Use this photo'}
          icon={error ? 'refresh' : 'sparkles'}
          onPress={() => startUpload(onUploaded)}
        />
        <Button label={retakeLabel} variant="secondary" onPress={onRetake} />
      </Footer>
    );
  }

  return (
    <Screen
      header={<ScreenHeader leading="close" title="Snap & Learn" />}
      footer={renderFooter()}
      hidesOfflineBanner={error !== null}
    >
      <WholePhoto
        photo={{ source: { uri: photo.uri }, width: photo.width, height: photo.height }}
        renderOverlay={({ height }) =>
          isUploading && (
            <>
              <Viewfinder />
              <ScanLine height={height} />
            </>
          )
        }
      />
      {refusal === null && !error && <PrivacyNote />}
    </Screen>
  );
}
