import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { ProgressBar, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { OfflineBar } from './OfflineBar';
import { ScreenHeader } from './ScreenHeader';
import { ScreenPaddingContext } from './ScreenPaddingContext';
import { ScreenScrollView } from './ScreenScrollView';

/**
 * The frame of every screen. A scrollable screen pads and spaces its children; otherwise they fill
 * the body with no padding. A screen above the tabs gets a back button.
 */
export function Screen({
  title,
  subtitle,
  headerLeft,
  headerRight,
  onBack,
  toolbar,
  footer,
  fab,
  isScrollable = true,
  isFullWidth = false,
  isRefreshing = false,
  lastUpdatedAt,
  testID,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const goBack = !isTab && navigation?.canGoBack() ? () => navigation.goBack() : undefined;
  const widthStyle = !isFullWidth && styles.column;
  const paddingBottom = (fab ? sizes.fabClearance : spacing.xl) + (footer ? 0 : bottomInset);
  // Keeps the footer, or the button that follows the focused input, above the keyboard.
  const keyboardClearance = Math.max(footerHeight, sizes.touchTarget) + sizes.touchTarget;
  const rootStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: bottomInset,
  };

  return (
    <View testID={testID} style={[styles.root, rootStyle]}>
      <LinearGradient colors={colors.backgroundGradient} style={styles.gradient} />
      {title !== undefined && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          onBack={onBack ?? goBack}
          left={headerLeft}
          right={headerRight}
        />
      )}
      <View style={styles.loadingBar}>
        {isRefreshing && (
          <ProgressBar
            indeterminate
            accessibilityLabel={t('common.loading')}
            style={styles.loadingBar}
          />
        )}
      </View>
      <OfflineBar cachedAt={lastUpdatedAt} />
      {toolbar ? <View style={[styles.toolbar, widthStyle]}>{toolbar}</View> : null}
      <View style={styles.body}>
        {isScrollable ? (
          <ScreenScrollView
            bottomOffset={keyboardClearance}
            contentStyle={[widthStyle, { paddingBottom }]}
          >
            {children}
          </ScreenScrollView>
        ) : (
          <View style={[styles.body, widthStyle, !footer && { marginBottom: bottomInset }]}>
            <ScreenPaddingContext value={false}>{children}</ScreenPaddingContext>
          </View>
        )}
        {fab ? (
          <View style={[styles.fabAnchor, !footer && { bottom: bottomInset }]}>{fab}</View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          style={[styles.footer, footerStyle]}
        >
          <View
            style={[styles.footerContent, styles.column]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 180 },
  loadingBar: { height: 2 },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { flex: 1 },
  fabAnchor: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
