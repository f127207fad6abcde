import PropTypes from 'prop-types';
import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetContext } from '../../context/SheetContext';
import { newId } from '../../utilities/newId';

/** Shows the newest open sheet, and hides everything under it from screen readers. */
export const SheetHost = ({ children }) => {
  const [sheets, setSheets] = useState([]);

  const showSheet = useCallback((Component, props, until) => {
    Keyboard.dismiss();
    return new Promise(resolve => {
      const key = newId();
      const close = (answer = null) => {
        setSheets(open => open.filter(sheet => sheet.key !== key));
        resolve(answer);
      };
      until?.then(() => close());
      setSheets(open => [...open, <Component key={key} {...props} onClose={close} />]);
    });
  }, []);

  return (
    <SheetContext value={showSheet}>
      <View collapsable={false} aria-hidden={sheets.length > 0} style={localStyles.fill}>
        {children}
      </View>
      {sheets.at(-1)}
    </SheetContext>
  );
};

const localStyles = StyleSheet.create({
  fill: { flex: 1 },
});

SheetHost.propTypes = {
  children: PropTypes.node.isRequired,
};
