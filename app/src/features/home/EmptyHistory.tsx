import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FadeIn } from '../../components/FadeIn';
import { LogoMark } from '../../components/LogoMark';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { startExampleComparison } from '../../services/comparisons/startExampleComparison';
import { useServices } from '../../state/services';
import { useCoverCheckSetting } from '../../state/settings';
import { useAsyncAction } from '../../state/useAsyncAction';
import {
  PAGE_MARGIN,
  SPACING,
  useIsLargeText,
  useIsSmallScreen,
} from '../../theme';
import { describeError } from '../errors/describeError';

export function EmptyHistory(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const isSmallScreen = useIsSmallScreen();
  const isLargeText = useIsLargeText();
  const [coverCheck] = useCoverCheckSetting();
  const example = useAsyncAction(async () => {
    const comparisonId = await startExampleComparison(
      services.capabilities,
      services,
      coverCheck,
    );
    if (navigation.isFocused()) {
      navigation.navigate('Analysing', { comparisonId });
    }
  });

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <FadeIn style={styles.message}>
        <View style={{ marginBottom: isSmallScreen ? SPACING.md : SPACING.xl }}>
          <LogoMark diameter={isSmallScreen || isLargeText ? 120 : 176} />
        </View>
        <Text
          role="heading"
          variant="title"
          align="center"
          style={!isLargeText && styles.title}
        >
          Compare your first two songs
        </Text>
        <Text color="textSecondary" align="center">
          {
            'See how alike they are, and hear where.\nBoth songs stay on this phone.'
          }
        </Text>
        <View style={styles.link}>
          <TextLink
            label={
              example.isRunning
                ? 'Opening the examples…'
                : 'Try an example pair'
            }
            isUnderlined
            disabled={example.isRunning}
            onPress={example.runAction}
          />
        </View>
      </FadeIn>
      {example.errorCode && <Notice {...describeError(example.errorCode)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.sm,
  },
  message: { alignItems: 'center', gap: SPACING.sm },
  title: { maxWidth: 220 },
  link: { marginTop: SPACING.xs },
});
