import { SPACE } from '@hitohi/core/theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GROWTH_IN, GrowthLimit } from '../../components/growth';
import { TopBand } from '../../components/HeaderBar';
import { CentreToggle } from './CentreToggle';
import { DatesButton } from './DatesButton';
import { KeywordBox } from './KeywordBox';
import { RadiusChip } from './RadiusChip';

export function SearchBar(): ReactElement {
  return (
    <TopBand>
      <GrowthLimit value={GROWTH_IN.tools}>
        <View style={styles.fields}>
          <KeywordBox beside={<DatesButton />} />
        </View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <CentreToggle />
          <RadiusChip />
        </ScrollView>
      </GrowthLimit>
    </TopBand>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  chips: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
});
