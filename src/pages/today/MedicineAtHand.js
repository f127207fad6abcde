import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { SPACE } from '../../globalStyles';
import { formatAmount } from '../../localization/amountText';
import { describeStock } from '../../localization/medicineText';
import { joinFacts } from '../../localization/words';
import { medicineShape } from '../../shapes';
import { AppText, Lines } from '../../widgets';
import { Thumbnail } from '../attachments/Thumbnail';

/** What the person needs in order to find a dose among their boxes. */
export const MedicineAtHand = ({ medicine, dose }) => {
  const { isLarge } = useAppearance();
  const facts = [dose.strength, formatAmount(dose.amount, dose.form)];

  return (
    <View style={localStyles.row}>
      <View style={[localStyles.words, isLarge && localStyles.apart]}>
        <AppText variant="heading">{medicine.name}</AppText>
        <Lines variant="strong" lines={isLarge ? facts : [joinFacts(facts)]} />
        <Lines tone="soft" lines={[medicine.notes, describeStock(medicine)]} />
      </View>
      {medicine.photo && <Thumbnail file={medicine.photo} name={medicine.name} />}
    </View>
  );
};

const localStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  words: { flexGrow: 1, maxWidth: '100%' },
  apart: { gap: SPACE.medium },
});

MedicineAtHand.propTypes = {
  medicine: medicineShape.isRequired,
  dose: PropTypes.shape({
    strength: PropTypes.string,
    amount: PropTypes.number.isRequired,
    form: PropTypes.string.isRequired,
  }).isRequired,
};
