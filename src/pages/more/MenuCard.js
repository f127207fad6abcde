import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';

import { Card, ListRow } from '../../widgets';

/** Rows that each open a page. */
export const MenuCard = ({ items }) => {
  const navigation = useNavigation();

  return (
    <Card>
      {items.map(({ route, icon, title, detail }) => (
        <ListRow
          key={route}
          icon={icon}
          title={title}
          lines={[detail]}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  );
};

MenuCard.propTypes = {
  items: PropTypes.arrayOf(
    PropTypes.shape({
      route: PropTypes.string.isRequired,
      icon: PropTypes.string.isRequired,
      title: PropTypes.string.isRequired,
      detail: PropTypes.string,
    })
  ).isRequired,
};
