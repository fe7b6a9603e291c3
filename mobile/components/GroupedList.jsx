import { SectionList, StyleSheet } from 'react-native';
import { contentStyle, spacing } from '../theme';
import ListGroupItem from './ListGroupItem';
import SectionTitle from './SectionTitle';

// Section headers and footers count as cells, so the default of 10 fills only half a screen.
const INITIAL_CELL_COUNT = 24;
const RENDERED_SCREEN_COUNT = 9;

function renderSectionHeader({ section }) {
  return <SectionTitle style={styles.title}>{section.title}</SectionTitle>;
}

/**
 * A virtualised page of titled cards, one for each `{ key, title, data }` of `sections` that has
 * data. `renderRow` receives an item. Props that are not listed go to the SectionList.
 */
const GroupedList = ({ sections, renderRow, ...listProps }) => (
  <SectionList
    sections={sections.filter(({ data }) => data.length > 0)}
    renderSectionHeader={renderSectionHeader}
    renderItem={({ item, index, section }) => (
      <ListGroupItem index={index} count={section.data.length}>
        {renderRow(item)}
      </ListGroupItem>
    )}
    initialNumToRender={INITIAL_CELL_COUNT}
    windowSize={RENDERED_SCREEN_COUNT}
    stickySectionHeadersEnabled={false}
    keyboardDismissMode="on-drag"
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={contentStyle}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.md },
});

export default GroupedList;
