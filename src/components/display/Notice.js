import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { radii, spacing } from '../../constants/theme';
import { getErrorMessage } from '../../i18n/errors';
import { joinDetails } from '../../utils';
import { TextLink } from '../controls/TextLink';
import { Announcement } from './Announcement';
import { Text } from './Text';

const TONE_ICONS = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

/** A tinted banner. `icon={null}` omits the icon. With `isAnnounced`, the screen reader speaks it. */
export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone] ?? 'information-outline',
  title,
  message,
  actionLabel,
  onAction,
  isAnnounced = false,
  style,
  children,
  ...viewProps
}) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill }, style]} {...viewProps}>
      {isAnnounced && <Announcement message={joinDetails(title, message)} />}
      {icon ? <Icon source={icon} size={20} color={text} /> : null}
      <View style={styles.body}>
        {title ? (
          <Text variant="titleSmall" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text tone={tone}>{message}</Text> : null}
        {children}
      </View>
      {actionLabel ? <TextLink label={actionLabel} tone={tone} onPress={onAction} /> : null}
    </View>
  );
}

/** Explains a failed call. Renders nothing while `error` is null. */
export function ErrorNotice({ error, ...noticeProps }) {
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      accessibilityRole="alert"
      isAnnounced
      message={getErrorMessage(error)}
      {...noticeProps}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  body: { flex: 1 },
});
