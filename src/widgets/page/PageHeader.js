import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { Heading } from '../Heading';
import { Lines } from '../Lines';
import { BackButton } from './BackButton';

export const PageHeader = ({ title, subtitle = null, isRoot }) => (
  <View style={isRoot && localStyles.root}>
    {!isRoot && <BackButton />}
    <Heading variant="title">{title}</Heading>
    <Lines lines={[subtitle]} tone="soft" />
  </View>
);

const localStyles = StyleSheet.create({
  root: { paddingTop: SPACE.small },
});

PageHeader.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  isRoot: PropTypes.bool.isRequired,
};
