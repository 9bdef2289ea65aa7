import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import type { Dispatch, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../platform/photo-picker';
import { useServices } from '../../platform/services-context';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Button, Chip, EmptyState, Row, SummitIllustration, Text, useHasLargeText } from '../../ui';
import { getRecordFileStem } from '../gpx/file-names';
import { usePhotoChooser } from '../photos';
import { useImageExport } from './capture/use-image-export';
import { ImageOptions, type ImagePaneProps } from './ImageOptions';
import { ProofPreview, type ProofDraft } from './ProofPreview';
import { SharePane } from './SharePane';

/** A landscape 4:3 photo of this width still fills the 1,920 pixels of a story. */
const MAX_PHOTO_DIMENSION_PX = 2560;

interface ProofPaneProps extends ImagePaneProps {
  draft: ProofDraft | null;
  setDraft: Dispatch<SetStateAction<ProofDraft | null>>;
}

function ProofEditor(props: ProofPaneProps & { draft: ProofDraft; onChoosePhoto: () => void }) {
  const { hike, settings, draft, setDraft, onChoosePhoto } = props;
  const { t } = useTranslation(['sharing', 'common']);
  const hasLargeText = useHasLargeText();
  const { gallery } = useAccountRuntime();
  const { target, exportImage, isExporting, shareImage } = useImageExport(
    getRecordFileStem(hike.record),
  );
  const compositionKey = JSON.stringify([settings, draft.cropFraction]);
  const isSaved = draft.savedKey === compositionKey;

  function updateDraft(fields: Partial<ProofDraft>): void {
    setDraft((current) => (current?.uri === draft.uri ? { ...current, ...fields } : current));
  }

  async function saveImage(image: Photo): Promise<void> {
    if (isSaved) return;
    await gallery.addPhoto(image, hike.record.id);
    updateDraft({ savedKey: compositionKey });
  }

  const footer = (
    <Row gap="sm">
      <Button
        flex={1}
        variant="secondary"
        icon={isSaved && !hasLargeText ? Check : undefined}
        label={isSaved ? t('proof.saved') : t('common:actions.save')}
        isDisabled={isSaved || isExporting}
        onPress={() => exportImage(saveImage)}
      />
      <Button
        flex={2}
        icon={hasLargeText ? undefined : Share}
        label={t('proof.share')}
        isLoading={isExporting}
        onPress={() => exportImage((image) => saveImage(image).then(() => shareImage(image)))}
      />
    </Row>
  );

  return (
    <SharePane footer={footer}>
      <ProofPreview
        hike={hike}
        format={settings.format}
        draft={draft}
        target={target}
        onCrop={(cropFraction) => updateDraft({ cropFraction })}
      />
      <Text role="status" variant="caption" color="textSecondary" align="center">
        {t(isSaved ? 'proof.savedHint' : 'proof.dragHint')}
      </Text>
      <ImageOptions {...props}>
        <Chip icon={Images} label={t('proof.change')} onPress={onChoosePhoto} />
      </ImageOptions>
    </SharePane>
  );
}

export function ProofPane(props: ProofPaneProps) {
  const { draft, setDraft } = props;
  const { t } = useTranslation('sharing');
  const { fileSystem } = useServices();
  const choosePhotos = usePhotoChooser();

  async function startDraft([photo]: Photo[]): Promise<void> {
    if (photo === undefined) return;
    const uri = await fileSystem.getFileUri(photo.path);
    setDraft({ photo, uri, cropFraction: 0.5, savedKey: null });
  }

  function choosePhoto(): void {
    choosePhotos({ maxCount: 1, maxDimensionPx: MAX_PHOTO_DIMENSION_PX, onChosen: startDraft });
  }

  if (draft)
    return <ProofEditor key={draft.uri} {...props} draft={draft} onChoosePhoto={choosePhoto} />;
  return (
    <SharePane footer={<Button icon={Camera} label={t('proof.add')} onPress={choosePhoto} />}>
      <EmptyState
        illustration={<SummitIllustration />}
        title={t('proof.title')}
        message={t('proof.message')}
      />
    </SharePane>
  );
}
