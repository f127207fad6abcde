import PropTypes from 'prop-types';
import { useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { PageHeader } from './PageHeader';
import { usePageMargins } from './usePageMargins';

/**
 * A scrolling page. A root page, such as a tab, has no "Volver". Its ref's `scrollTo` takes a view
 * on the page, or null for the top.
 */
export const Page = ({ title, subtitle = null, isRoot = false, ref = null, children = null }) => {
  const margins = usePageMargins();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useImperativeHandle(ref, () => {
    const scrollToY = y => scrollRef.current?.scrollTo({ y, animated: false });
    return {
      scrollTo: view =>
        view
          ? view.measureLayout(contentRef.current, (x, y) => scrollToY(y - SPACE.large))
          : scrollToY(0),
    };
  }, []);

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
  ref: PropTypes.shape({}),
  children: PropTypes.node,
};
