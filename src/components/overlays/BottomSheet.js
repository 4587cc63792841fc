import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Modal, useTheme } from 'react-native-paper';
import Animated, { FadeInDown, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radii, sizes, spacing } from '../../constants/theme';
import { IconButton } from '../controls/IconButton';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Overlay, OverlayTitle } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { useOverlayBounds } from './useOverlayBounds';
import { useSwipeDismissal } from './useSwipeDismissal';

// Above this scale, a fixed header would leave no room for an input above the keyboard.
const MAX_FIXED_HEADER_FONT_SCALE = 1.2;

/** As tall as the keyboard while it is open, and otherwise as the bottom safe area. */
function BottomSpacer() {
  const { bottom } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(-keyboardOffset.value, bottom) }));
  return <Animated.View style={style} />;
}

function SheetHeader({ title, subtitle, icon, tone, right, onClose }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {icon ? <IconTile icon={icon} tone={tone} /> : null}
      <View style={styles.fill}>
        <OverlayTitle variant="titleMedium" style={styles.title}>
          {title}
        </OverlayTitle>
        {subtitle ? (
          <Text variant="bodySmall" isMuted>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
      {onClose && (
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </View>
  );
}

function SheetSurface({ header, heightStyle, onDismiss, children }) {
  const { colors } = useTheme();
  const swipe = useSwipeDismissal(onDismiss);
  return (
    <Animated.View entering={FadeInDown.duration(motion.durationMs)} style={heightStyle}>
      <Animated.View
        style={[styles.sheet, heightStyle, { backgroundColor: colors.surface }, swipe.style]}
      >
        <GestureDetector gesture={swipe.gesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

/**
 * A modal sheet that a swipe, the backdrop and Android's back button dismiss.
 * It fits its scrolling content or, with `isScrollable={false}`, takes the full height for a list.
 */
export function BottomSheet({
  isVisible = true,
  onDismiss,
  title,
  subtitle,
  icon,
  tone,
  headerRight,
  footer,
  isScrollable = true,
  isPadded = true,
  children,
}) {
  const { t } = useTranslation();
  const bounds = useOverlayBounds({ maxWidth: sizes.sheetMaxWidth, verticalMargin: spacing.xs });
  const { fontScale } = useWindowDimensions();

  if (!isVisible) return null;
  const heightStyle = isScrollable ? styles.shrink : styles.fill;
  const isHeaderFixed = !isScrollable || fontScale <= MAX_FIXED_HEADER_FONT_SCALE;
  const header = title ? (
    <SheetHeader
      title={title}
      subtitle={subtitle}
      icon={icon}
      tone={tone}
      right={headerRight}
      onClose={isScrollable ? undefined : onDismiss}
    />
  ) : null;

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        testID="bottom-sheet"
        style={styles.modal}
        contentContainerStyle={[
          styles.container,
          bounds,
          !isScrollable && { height: bounds.maxHeight },
        ]}
      >
        <SheetSurface
          header={isHeaderFixed && header}
          heightStyle={heightStyle}
          onDismiss={onDismiss}
        >
          {isScrollable ? (
            <SheetScrollView>
              {!isHeaderFixed && header}
              <View style={[styles.content, isPadded && styles.padded]}>{children}</View>
            </SheetScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={[styles.content, styles.padded]}>{footer}</View> : null}
          <BottomSpacer />
        </SheetSurface>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { flexShrink: 1, alignSelf: 'center' },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.round,
    marginVertical: 10,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  title: { fontSize: 17 },
  closeButton: { margin: -spacing.sm },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
