import { StyleSheet, View } from 'react-native';

import { LiveText } from '../display/Announcement';
import { IconButton } from './IconButton';

/** A period's title between previous and next buttons. A button with no handler is disabled. */
export function PeriodPager({ title, previousLabel, nextLabel, onPrevious, onNext, style }) {
  return (
    <View style={[styles.pager, style]}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <LiveText variant="titleMedium" style={styles.title}>
        {title}
      </LiveText>
      <IconButton icon="chevron-right" label={nextLabel} disabled={!onNext} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
});
