import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout/Section';
import { spacing } from '../../ui/theme/tokens';

interface LinkedSectionProps {
  title: string;
  linkLabel: string;
  onOpen: () => void;
  children: ReactNode;
}

/** A section that shows the first items of a list, with a link to the whole list. */
export function LinkedSection({ title, linkLabel, onOpen, children }: LinkedSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Section title={title} action={<Button variant="plain" label={linkLabel} onPress={onOpen} />} />
      {children}
    </View>
  );
}

// The margin offsets the link's touch target, so that the title aligns with those of plain sections.
const styles = StyleSheet.create({ section: { marginTop: -spacing.md } });
