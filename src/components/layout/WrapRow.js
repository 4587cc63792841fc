import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Chips, pills or small buttons at their own width, wrapping onto further lines. */
export function WrapRow({ style, ...viewProps }) {
  return <View style={[styles.wrapRow, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
