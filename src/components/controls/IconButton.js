import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton, useTheme } from 'react-native-paper';

import { sizes } from '../../constants/theme';
import { useIsDisabled } from './useIsDisabled';

export function IconButton({ label, isMuted, disabled, requiresNetwork, style, ...buttonProps }) {
  const { colors } = useTheme();
  const isDisabled = useIsDisabled({ disabled, requiresNetwork });
  return (
    <PaperIconButton
      accessibilityLabel={label}
      iconColor={isMuted ? colors.onSurfaceVariant : colors.onSurface}
      disabled={isDisabled}
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    margin: 0,
  },
});
