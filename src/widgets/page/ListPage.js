import PropTypes from 'prop-types';
import { SectionList, StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { RADIUS, SPACE } from '../../globalStyles';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Heading } from '../Heading';
import { PageHeader } from './PageHeader';
import { usePageMargins } from './usePageMargins';

const renderSectionHeader = ({ section: { title } }) => (
  <View style={localStyles.sectionHeader}>{title && <Heading>{title}</Heading>}</View>
);

/** A virtualized page of records with its add button. Each section's rows join into one card. */
export const ListPage = ({
  title,
  isRoot = false,
  sections,
  renderRow,
  drawing,
  emptyText,
  addLabel,
  onAdd,
  footer = null,
  children = null,
}) => {
  const { colors } = useAppearance();
  const margins = usePageMargins();
  const filled = sections.filter(({ data }) => data.length > 0);

  const header = (
    <View style={localStyles.header}>
      <PageHeader title={title} isRoot={isRoot} />
      {filled.length === 0 ? (
        <EmptyState drawing={drawing} text={emptyText} addLabel={addLabel} onAdd={onAdd} />
      ) : (
        <Button kind="main" icon="plus" label={addLabel} onPress={onAdd} />
      )}
      {children}
    </View>
  );

  const renderItem = ({ item, index, section }) => (
    <View
      style={[
        localStyles.row,
        index === 0 && localStyles.firstRow,
        index === section.data.length - 1 && localStyles.lastRow,
        { backgroundColor: colors.card, borderColor: colors.outline },
      ]}
    >
      <View style={index === 0 && localStyles.withoutTopLine}>{renderRow(item)}</View>
    </View>
  );

  return (
    <SectionList
      sections={filled}
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={localStyles.footer}>{footer}</View>}
      contentContainerStyle={margins}
      stickySectionHeadersEnabled={false}
      initialNumToRender={8}
      windowSize={7}
    />
  );
};

const localStyles = StyleSheet.create({
  header: { gap: SPACE.large },
  footer: { gap: SPACE.small, paddingTop: SPACE.large },
  sectionHeader: { paddingTop: SPACE.medium, paddingBottom: SPACE.tight },
  row: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  withoutTopLine: { marginTop: -1 },
});

ListPage.propTypes = {
  title: PropTypes.string.isRequired,
  isRoot: PropTypes.bool,
  sections: PropTypes.arrayOf(
    PropTypes.shape({ title: PropTypes.string, data: PropTypes.arrayOf(PropTypes.shape({})) })
  ).isRequired,
  renderRow: PropTypes.func.isRequired,
  drawing: PropTypes.string.isRequired,
  emptyText: PropTypes.string.isRequired,
  addLabel: PropTypes.string.isRequired,
  onAdd: PropTypes.func.isRequired,
  footer: PropTypes.node,
  children: PropTypes.node,
};
