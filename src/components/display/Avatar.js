import { sumBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar, useTheme } from 'react-native-paper';

import { getInitials } from '../../utils';

const AVATAR_TONES = ['info', 'early', 'late'];

function getNameTone(name) {
  const hash = sumBy([...name], (character) => character.codePointAt(0));
  return AVATAR_TONES[hash % AVATAR_TONES.length];
}

export function Avatar({ name, tone = getNameTone(name), size = 40 }) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={text}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: fill }}
      labelStyle={[styles.label, { fontSize: size * 0.36, lineHeight: size }]}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontWeight: '700' },
});
