import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONTS } from '../theme';

/** Replaces the engine's ASCII accidentals in keys (`Bb major`), chords (`F#m`) and numerals (`bVII`). */
export function formatAccidentals(text: string): string {
  return text
    .replace(/\b([A-G])#/g, '$1♯')
    .replace(/\b([A-G])b(?=m?\b)/g, '$1♭')
    .replace(/#(?=[IViv]+\b)/g, '♯')
    .replace(/\bb(?=[IViv]+\b)/g, '♭');
}

/**
 * Engine text with engraved sharps and flats, which the text fonts lack. It
 * goes inside a `Text`: `<Text><Notation text="F# minor" /></Text>`.
 */
export function Notation({ text }: { readonly text: string }): ReactNode {
  return formatAccidentals(text)
    .split(/([♯♭])/)
    .map((part, index) =>
      part === '♯' || part === '♭' ? (
        <Text key={index} style={styles.accidental}>
          {part}
        </Text>
      ) : (
        part
      ),
    );
}

const styles = StyleSheet.create({
  accidental: { fontFamily: FONTS.accidentals },
});
