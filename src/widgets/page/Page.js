import PropTypes from 'prop-types';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { PageHeader } from './PageHeader';
import { usePageMargins } from './usePageMargins';

/** A scrolling page. A root page, such as a tab, has no "Volver". */
export const Page = ({
  title,
  subtitle = null,
  isRoot = false,
  scrollRef = null,
  contentRef = null,
  children = null,
}) => {
  const margins = usePageMargins();

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={[margins, localStyles.content]}>
        <PageHeader title={title} subtitle={subtitle} isRoot={isRoot} />
        {children}
      </View>
    </ScrollView>
  );
};

const localStyles = StyleSheet.create({
  content: { gap: SPACE.large },
});

Page.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  isRoot: PropTypes.bool,
  scrollRef: PropTypes.shape({}),
  contentRef: PropTypes.shape({}),
  children: PropTypes.node,
};
