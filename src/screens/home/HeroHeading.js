import { StyleSheet } from 'react-native';

import { Pill, Text, WrapRow } from '../../components';

/** The caption, pill, headline and detail line that both of Home's hero cards start with. */
export function HeroHeading({ caption, pillLabel, pillIcon, headline, detail }) {
  return (
    <>
      <WrapRow style={styles.captionRow}>
        <Text tone="hero" style={styles.caption}>
          {caption}
        </Text>
        {pillLabel ? <Pill tone="hero" icon={pillIcon} label={pillLabel} /> : null}
      </WrapRow>
      <Text variant="displaySmall" tone="hero" maxFontSizeMultiplier={1.3} style={styles.headline}>
        {headline}
      </Text>
      <Text variant="titleMedium" tone="hero">
        {detail}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  captionRow: { justifyContent: 'space-between' },
  caption: { flexShrink: 1 },
  headline: { marginTop: 4, marginBottom: -6 },
});
