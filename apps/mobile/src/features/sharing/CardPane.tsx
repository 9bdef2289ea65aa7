import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Text, useIsOnline } from '../../ui';
import { getRecordFileStem } from '../gpx/file-names';
import { CaptureFrame } from './capture/CaptureFrame';
import { useImageExport } from './capture/use-image-export';
import { CARD_SIZES, toPointSize } from './cards/card-geometry';
import { ImageOptions, type ImagePaneProps } from './ImageOptions';
import { SharePane } from './SharePane';
import { CARD_DESIGNS, useCardDesign, type CardDesign } from './use-card-design';

export function CardPane(props: ImagePaneProps) {
  const { hike, settings } = props;
  const { format } = settings;
  const { t } = useTranslation('sharing');
  const isOnline = useIsOnline();
  const [design, setDesign] = useState<CardDesign>(isOnline ? 'relief' : 'poster');
  const { card, isLoading, lacksBackground } = useCardDesign(design, { hike, format });
  const { target, exportImage, isExporting, shareImage } = useImageExport(
    getRecordFileStem(hike.record),
  );

  return (
    <SharePane
      footer={
        <Button
          icon={Share}
          label={t('card.share')}
          isLoading={isExporting}
          onPress={() => exportImage(shareImage)}
        />
      }
    >
      <CaptureFrame
        target={target}
        size={toPointSize(CARD_SIZES[format])}
        label={t('card.preview')}
        isLoading={isLoading}
      >
        {card}
      </CaptureFrame>
      {!isLoading && lacksBackground && hike.runs.length > 0 && (
        <Text role="status" variant="caption" color="textSecondary" align="center">
          {t(isOnline ? 'card.backgroundUnavailable' : 'card.backgroundOffline')}
        </Text>
      )}
      <ImageOptions {...props}>
        {CARD_DESIGNS.map((option) => (
          <Chip
            key={option}
            label={t(`card.designs.${option}`)}
            isSelected={option === design}
            onPress={() => setDesign(option)}
          />
        ))}
      </ImageOptions>
    </SharePane>
  );
}
