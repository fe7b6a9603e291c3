import { StyleSheet, Text, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { colors, fonts, spacing, typography } from '../../theme';

function renderHeading(node, children) {
  return (
    <View key={node.key} accessible role="heading" style={styles.heading}>
      {children}
    </View>
  );
}

function renderAlternativeText(node) {
  return (
    <Text key={node.key} style={markdownStyles.body}>
      {node.content}
    </Text>
  );
}

const RULES = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  // The library breaks the line wherever the source text wraps.
  softbreak: (node) => <Text key={node.key}> </Text>,
  // A remote image would be missing offline, and would tell its host who reads the guide.
  image: renderAlternativeText,
};

const GuideBody = ({ markdown }) => (
  <Markdown style={markdownStyles} rules={RULES}>
    {markdown}
  </Markdown>
);

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm, marginTop: spacing.lg },
});

const blockStyle = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  marginBottom: spacing.md,
};
const listMarkerStyle = { color: colors.accent, marginLeft: spacing.xs, marginRight: spacing.sm };

const markdownStyles = StyleSheet.create({
  body: { ...typography.body, color: colors.text, lineHeight: 23 },
  heading1: typography.headline,
  heading2: { ...typography.heading, color: colors.accent },
  heading3: typography.label,
  paragraph: { marginBottom: spacing.md, marginTop: 0 },
  // Each weight is a font family; with a bold `fontWeight` Android falls back to the system font.
  strong: { fontFamily: fonts.bold, fontWeight: 'normal' },
  link: { color: colors.accent },
  list_item: { marginBottom: spacing.sm },
  bullet_list_icon: listMarkerStyle,
  ordered_list_icon: { ...listMarkerStyle, minWidth: spacing.lg },
  blockquote: {
    ...blockStyle,
    borderColor: colors.accent,
    marginLeft: 0,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  code_inline: { backgroundColor: colors.control, borderWidth: 0, padding: 0 },
  code_block: blockStyle,
  fence: blockStyle,
  table: blockStyle,
  tr: { borderColor: colors.border },
  hr: { backgroundColor: colors.divider, marginVertical: spacing.md },
});

export default GuideBody;
