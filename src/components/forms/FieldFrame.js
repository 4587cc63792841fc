import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Announcement } from '../display/Announcement';
import { Text } from '../display/Text';

/** Returns the message of a react-hook-form error, which for an array field may be on an item. */
export function getFieldErrorMessage(error) {
  return Array.isArray(error)
    ? error.find(Boolean)?.message
    : (error?.message ?? error?.root?.message);
}

/** Shows `errorMessage`, or else `helperText`, under a control. */
export function FieldFrame({ errorMessage, helperText, style, children }) {
  return (
    <View style={style}>
      {children}
      {errorMessage ? (
        <>
          <Announcement message={errorMessage} />
          <Text variant="bodySmall" tone="danger" accessibilityRole="alert" style={styles.message}>
            {errorMessage}
          </Text>
        </>
      ) : null}
      {helperText && !errorMessage ? (
        <Text variant="bodySmall" isMuted style={styles.message}>
          {helperText}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
