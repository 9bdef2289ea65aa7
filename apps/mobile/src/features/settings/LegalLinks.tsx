import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, sizes, spacing, Text, Touchable } from '../../ui';
import { useOpenLegalPage } from './use-open-legal-page';

export function LegalLinks() {
  const { t } = useTranslation('settings');
  const openLegalPage = useOpenLegalPage();

  return (
    <Row justify="center" canWrap>
      {(['terms', 'privacy'] as const).map((pageName) => (
        <Touchable
          key={pageName}
          role="link"
          onPress={() => openLegalPage(pageName)}
          style={styles.link}
        >
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {t(`legal.${pageName}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { textDecorationLine: 'underline' },
});
