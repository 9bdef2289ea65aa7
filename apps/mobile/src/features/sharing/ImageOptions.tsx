import { HIDDEN_END_RADIUS_M } from '@hiking/domain/privacy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../i18n';
import { Row, SegmentedControl, SwitchRow } from '../../ui';
import type { CardFormat } from './cards/card-geometry';
import type { SharedHike } from './shared-hike';

const FORMAT_CONTROL_WIDTH = 108;
const FORMAT_OPTIONS = [
  { value: 'post', label: '4:5' },
  { value: 'story', label: '9:16' },
] as const;

export interface ImageSettings {
  format: CardFormat;
  areEndsHidden: boolean;
}

export interface ImagePaneProps {
  hike: SharedHike;
  settings: ImageSettings;
  onChangeSettings: (settings: ImageSettings) => void;
}

/** The format and the privacy of an image. `children` are the chips of the current tab. */
export function ImageOptions(props: ImagePaneProps & { children: ReactNode }) {
  const { hike, settings, onChangeSettings, children } = props;
  const { t } = useTranslation('sharing');
  const { fontScale } = useWindowDimensions();
  const distance = useFormatter().formatElevation(HIDDEN_END_RADIUS_M);
  const hiddenKey = hike.runs.length === 0 ? 'privacy.allHidden' : 'privacy.endsHidden';

  return (
    <View>
      <Row canWrap gap="xs" justify="space-between">
        <Row canWrap gap="xs" style={styles.chips}>
          {children}
        </Row>
        <View style={{ width: FORMAT_CONTROL_WIDTH * fontScale }}>
          <SegmentedControl
            label={t('format')}
            options={FORMAT_OPTIONS}
            value={settings.format}
            onChange={(format) => onChangeSettings({ ...settings, format })}
          />
        </View>
      </Row>
      <SwitchRow
        title={t('privacy.title')}
        subtitle={settings.areEndsHidden ? t(hiddenKey, { distance }) : t('privacy.visible')}
        value={settings.areEndsHidden}
        onChange={(areEndsHidden) => onChangeSettings({ ...settings, areEndsHidden })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
});
