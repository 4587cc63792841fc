import { getShiftKind } from '@rotaline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from '../../../components';
import { radii } from '../../../constants/theme';

/** Names the viewer's shift or leave on a RosterDay. Renders nothing on a day off. */
export function OwnDayTag({ day: { ownShift, hasOwnLeave } }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  if (!ownShift && !hasOwnLeave) return null;

  const tone = ownShift ? getShiftKind(ownShift) : 'success';
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
      <Text
        variant="labelSmall"
        tone={tone}
        isCentred
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {ownShift?.name ?? t('roster.leave.tag')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'stretch', margin: 1, borderRadius: radii.chip },
});
