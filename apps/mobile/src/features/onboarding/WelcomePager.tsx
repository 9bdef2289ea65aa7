import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  ExplorePanorama,
  radii,
  RecordingPanorama,
  Row,
  sizes,
  spacing,
  SummitPanorama,
  Text,
  Touchable,
  useHasLargeText,
} from '../../ui';

const MIN_PANORAMA_HEIGHT = 220;

const PAGES = [
  { name: 'explore', Panorama: ExplorePanorama },
  { name: 'record', Panorama: RecordingPanorama },
  { name: 'summit', Panorama: SummitPanorama },
] as const;

/** `accessory` shares a row with the page indicators. */
export function WelcomePager({ accessory }: { accessory?: ReactNode }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const hasLargeText = useHasLargeText();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);

  return (
    <>
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setSelectedIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {PAGES.map(({ name, Panorama }) => (
          <View key={name} style={[styles.page, { width }]}>
            <View style={styles.panorama}>
              <View style={StyleSheet.absoluteFill}>
                <Panorama />
              </View>
            </View>
            <View style={styles.caption}>
              <Text role="heading" variant={hasLargeText ? 'heading' : 'title'} align="center">
                {t(`welcome.${name}.title`)}
              </Text>
              <Text color="textSecondary" align="center">
                {t(`welcome.${name}.message`)}
              </Text>
            </View>
          </View>
        ))}
      </ScrollView>
      <Row justify={accessory ? 'space-between' : 'center'} style={styles.indicatorRow}>
        <Row role="tablist">
          {PAGES.map(({ name }, pageIndex) => (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`welcome.${name}.title`)}
              aria-selected={pageIndex === selectedIndex}
              onPress={() =>
                scrollView.current?.scrollTo({ x: pageIndex * width, animated: !isMotionReduced })
              }
              style={styles.indicatorTarget}
            >
              <View
                style={[styles.indicator, pageIndex === selectedIndex && styles.selectedIndicator]}
              />
            </Touchable>
          ))}
        </Row>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flexGrow: 1 },
  panorama: { flexGrow: 1, minHeight: MIN_PANORAMA_HEIGHT },
  caption: {
    gap: spacing.sm,
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  indicatorRow: { paddingHorizontal: spacing.lg },
  accessory: { paddingVertical: spacing.sm },
  indicatorTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  indicator: { height: 4, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  selectedIndicator: { backgroundColor: colors.primary },
}));
